{% extends "pages/base.html" %}
{% block title %}Back shortly{% endblock %}
{% block content %}
  <section class="hero">
    <h1>Back shortly</h1>
    <p class="muted">We can’t open this page right now. Please try again in a few minutes.</p>
  </section>
{% endblock %}
{% block prompt %}{% endblock %}
