{% extends "pages/base.html" %}
{% load pages %}
{% block content %}
  <img class="picture" src="{{ image_path }}" alt="{{ title }}">
  <section class="card">
    <div class="row">
      {% book_cover book %}
      <div>
        <h1 class="compact" dir="auto">{{ book.title }}</h1>
        <p class="small muted" dir="auto">{{ description|default:"Unknown author" }}</p>
      </div>
    </div>
  </section>
{% endblock %}
