{% extends "pages/base.html" %}
{% load pages %}
{% block backdrop %}{% book_backdrop book %}{% endblock %}
{% block content %}
  <section class="hero">
    {% book_cover book image_path %}
    <h1 dir="auto">{{ book.title }}</h1>
    <p class="muted" dir="auto">{{ description|default:"Unknown author" }}</p>
  </section>
  {% if book.current and percent is not None %}
    <section class="card">
      <div class="row spread">
        <p>
          <span class="number">{{ percent }}%</span>
          {% if book.unit != "percent" %}<span class="small muted">{{ book.current }} of {{ book.total }} {{ book.unit }}</span>{% endif %}
        </p>
        <span class="badge {{ status.tone }}">{{ status.label }}</span>
      </div>
      <progress max="100" value="{{ percent }}" aria-label="Reading progress"></progress>
    </section>
  {% else %}
    <p class="centered"><span class="badge {{ status.tone }}">{{ status.label }}</span></p>
  {% endif %}
{% endblock %}
