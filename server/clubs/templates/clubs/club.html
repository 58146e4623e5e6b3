{% extends "pages/base.html" %}
{% load pages static %}
{% block head %}<link rel="stylesheet" href="{% static 'clubs/club.css' %}">{% endblock %}
{% block backdrop %}{% if club.current_reads %}{% book_backdrop club.current_reads.0.catalog_book %}{% endif %}{% endblock %}
{% block content %}
  <section class="hero">
    {% if club.current_reads %}
      <div class="covers">{% for read in club.current_reads %}{% book_cover read.catalog_book %}{% endfor %}</div>
    {% else %}
      {% avatar club.name %}
    {% endif %}
    <p class="caption">{% if is_invite %}You’re invited{% else %}Public club{% endif %} · {{ club.member_count }} member{{ club.member_count|pluralize }}</p>
    <h1 dir="auto">{{ club.name }}</h1>
    {% if club.description %}<p class="muted" dir="auto">{{ club.description|linebreaksbr }}</p>{% endif %}
  </section>
  {% if club.current_reads %}
    <section class="card">
      <h2 class="caption">On the reading list</h2>
      <ul class="stack">
        {% for read in club.current_reads %}
          <li class="row">
            {% book_cover read.catalog_book %}
            <div>
              <strong dir="auto">{{ read.catalog_book.title }}</strong>
              <p class="small muted" dir="auto">{{ read.catalog_book.authors|join:", " }}</p>
              <p class="small muted">{{ read.start_date|date:"j M" }} to {{ read.end_date|date:"j M Y" }}</p>
            </div>
          </li>
        {% endfor %}
      </ul>
    </section>
  {% endif %}
{% endblock %}
{% block prompt %}{% include "pages/prompt.html" with action_label="Join this club" prompt_text="Pacemark turns the club’s dates into a reading plan of your own. Not signed in yet? You’ll come straight back to this club." %}{% endblock %}
