{% extends "pages/base.html" %}
{% block title %}Sign in{% endblock %}
{% block content %}
  <section class="hero">
    {% if is_redeemable %}
      {% include "accounts/illustration.html" with symbol="mail" %}
      <h1>Finish signing in on your phone</h1>
      <p class="muted">On your phone already? Tap the button. Otherwise, open the same e-mail on the phone that has Pacemark: the link still works.</p>
    {% else %}
      {% include "accounts/illustration.html" with symbol="clock" %}
      <h1>This link has expired</h1>
      <p class="muted">A sign-in link works once, and only for a short while. Open Pacemark to get a new one.</p>
    {% endif %}
  </section>
{% endblock %}
