<svg class="avatar" viewBox="0 0 100 100" aria-hidden="true">
  <rect width="100" height="100" fill="{{ palette.background }}"/>
  <text x="50" y="50" font-size="38" text-anchor="middle" dominant-baseline="central" fill="{{ palette.text }}">{{ initials }}</text>
  {% if image_url %}<image href="{{ image_url }}" width="100" height="100" preserveAspectRatio="xMidYMid slice"/>{% endif %}
</svg>
