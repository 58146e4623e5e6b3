{% extends "pages/base.html" %}
{% block title %}No longer shared{% endblock %}
{% block content %}
  <section class="hero">
    <svg class="illustration" viewBox="0 0 180 116" aria-hidden="true">
      <rect class="side" x="8" y="28" width="56" height="84" rx="6" transform="rotate(-13 8 28)"/>
      <rect class="side" x="117" y="15" width="56" height="84" rx="6" transform="rotate(13 117 15)"/>
      <rect class="front" x="55" y="1" width="70" height="104" rx="6"/>
      <path class="symbol" d="M79 50h22v17H79zM83 50v-6a7 7 0 0 1 14 0v6"/>
    </svg>
    <h1>No longer shared</h1>
    <p class="muted">This link was turned off, or it isn’t quite right. Ask whoever sent it for a new one.</p>
  </section>
{% endblock %}
{% block prompt %}{% include "pages/prompt.html" with app_url="" %}{% endblock %}
