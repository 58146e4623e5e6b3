{% load static %}<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <meta name="robots" content="noindex, nofollow">
    <title>{% block title %}{{ title }}{% endblock %} · Pacemark</title>
    {# Link previews read the `title`, `description` and `image_path` of the context. #}
    <meta name="description" content="{{ description|default:'Plan your reading and finish what you start.' }}">
    <meta property="og:site_name" content="Pacemark">
    <meta property="og:type" content="website">
    <meta property="og:title" content="{{ title|default:'Pacemark' }}">
    <meta property="og:description" content="{{ description|default:'Plan your reading and finish what you start.' }}">
    <meta property="og:image" content="{{ public_url }}{% if image_path %}{{ image_path }}{% else %}{% static 'pages/preview.png' %}{% endif %}">
    <meta name="twitter:card" content="summary">
    <link rel="icon" href="{% static 'pages/icon.svg' %}">
    <link rel="stylesheet" href="{% static 'pages/pages.css' %}">
    {% block head %}{% endblock %}
  </head>
  <body>
    {% block backdrop %}{% endblock %}
    <header class="brand"><img src="{% static 'pages/icon.svg' %}" alt="" width="28" height="28">Pacemark</header>
    <main>
      {% block content %}{% endblock %}
      {% block prompt %}{% include "pages/prompt.html" %}{% endblock %}
    </main>
  </body>
</html>
