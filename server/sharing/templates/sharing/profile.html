{% extends "pages/base.html" %}
{% load pages %}
{% block content %}
  <section class="hero">
    {% avatar title image_path %}
    <p class="caption">{{ is_public|yesno:"Public,Private" }} profile</p>
    <h1 dir="auto">{{ title }}</h1>
    {% if not is_public %}<p class="muted">Ask to follow in the app to see what they share.</p>{% endif %}
  </section>
  {% include "pages/prompt.html" with action_label=is_public|yesno:"Follow in Pacemark,Ask to follow in Pacemark" %}
  {% for shelf_title, books in shelves %}
    <section class="card">
      <h2 class="caption">{{ shelf_title }}</h2>
      <ul class="shelf">
        {% for book in books %}
          <li>
            {# The URL is empty for a book without a cover image. #}
            {% url "profile-cover" token book.cover_media_id as cover_url %}
            {% book_cover book cover_url %}
            <strong class="small" dir="auto">{{ book.title }}</strong>
          </li>
        {% endfor %}
      </ul>
    </section>
  {% endfor %}
{% endblock %}
{% block prompt %}{% endblock %}
