{% extends "pages/base.html" %}
{% load pages %}
{% block content %}
  <section class="hero">
    {% if club %}{% avatar club.name %}{% endif %}
    <p class="caption">For members</p>
    <h1 dir="auto">{% if club %}A poll in {{ club.name }}{% else %}A club poll{% endif %}</h1>
    <p class="muted">
      Members can see the question and vote in the app.
      {% if club %}<a href="{% url 'public-club' club.slug %}">Not a member yet? See the club.</a>{% else %}To join, ask whoever sent this for an invite.{% endif %}
    </p>
  </section>
{% endblock %}
{% block prompt %}{% include "pages/prompt.html" with action_label="Vote in Pacemark" %}{% endblock %}
