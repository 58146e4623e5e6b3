{% extends "pages/base.html" %}
{% load static %}
{% block title %}Delete your account{% endblock %}
{% block head %}<link rel="stylesheet" href="{% static 'accounts/forms.css' %}">{% endblock %}
{% block content %}
  <section class="hero">
    {% if step == "request" %}
      {% include "accounts/illustration.html" with symbol="bin" %}
      <h1>Delete your account</h1>
      <p class="muted">We’ll e-mail you a link to check that it’s you. Nothing is deleted until you confirm.</p>
    {% elif step == "sent" %}
      {% include "accounts/illustration.html" with symbol="mail" %}
      <h1>Check your inbox</h1>
      <p class="muted">We sent a link to <strong>{{ email }}</strong>. It works for {{ lifetime_minutes }} minutes.</p>
    {% elif step == "confirm" %}
      {% include "accounts/illustration.html" with symbol="bin" %}
      <h1>Delete this account?</h1>
      <p class="muted">{{ email }}</p>
    {% elif step == "deleted" %}
      {% include "accounts/illustration.html" with symbol="check" %}
      <h1>Your account is deleted</h1>
      <p class="muted">Each of your phones signs out and clears its copy the next time it connects. Thank you for reading with us.</p>
    {% elif step == "unknown" %}
      {% include "accounts/illustration.html" with symbol="check" %}
      <h1>There’s nothing to delete</h1>
      <p class="muted">No account uses <strong>{{ email }}</strong>.</p>
    {% else %}
      {% include "accounts/illustration.html" with symbol="clock" %}
      <h1>This link has expired</h1>
      <p class="muted">It works once, for {{ lifetime_minutes }} minutes.</p>
    {% endif %}
  </section>

  {% if step == "request" %}
    <form class="stack" method="post">
      <label class="field small muted">
        Your e-mail address
        <input type="email" name="email" value="{{ email }}" autocomplete="email" required>
        {% if error %}<span class="error" role="alert">{{ error }}</span>{% endif %}
      </label>
      <button class="button">Send me the link</button>
    </form>
  {% elif step == "confirm" %}
    <section class="card">
      <h2 class="caption">Deleted at once</h2>
      <p>Your books, plans, progress, notes, photos and recordings. Your profile, reviews, votes and shared links.</p>
      <p class="small muted">To keep a copy, export your library from the app first. This can’t be undone.</p>
    </section>
    {% if clubs %}
      <section class="card">
        <h2 class="caption">Clubs that will be deleted too</h2>
        <ul>{% for club in clubs %}<li><strong>{{ club.name }}</strong></li>{% endfor %}</ul>
        <p class="small muted">You are their only admin. To keep one going, make another member an admin in the app first.</p>
      </section>
    {% endif %}
    <form class="stack" method="post"><button class="button destructive">Delete my account</button></form>
  {% elif step == "expired" or step == "unknown" %}
    <a class="button secondary" href="{% url 'request-deletion' %}">Start again</a>
  {% endif %}
{% endblock %}
{% block prompt %}
  {% if step == "request" or step == "unknown" %}
    <p class="prompt small muted">Signed in with Apple or Google under another address? Delete your account from Settings in the app, or write to <a href="mailto:{{ support_email }}">{{ support_email }}</a>.</p>
  {% endif %}
{% endblock %}
