<svg class="cover" viewBox="0 0 200 300" color="{{ palette.text }}" aria-hidden="true">
  <rect width="200" height="300" fill="{{ palette.background }}"/>
  {% for shape in motif.shapes %}
    <path d="{{ shape.path }}" opacity="{{ shape.opacity }}" {% if shape.strokeWidth %}fill="none" stroke="{{ palette.motif }}" stroke-width="{{ shape.strokeWidth }}"{% else %}fill="{{ palette.motif }}"{% endif %}/>
  {% endfor %}
  <rect width="8" height="300" fill="#000000" opacity="0.2"/>
  <rect x="8" width="3" height="300" fill="#FFFFFF" opacity="0.13"/>
  <foreignObject x="24" y="24" width="166" height="170" font-size="{{ title_size }}">
    <div class="cover-title lines-{{ line_count }}" dir="auto">{{ book.title }}</div>
    <div class="cover-author" dir="auto">{{ book.authors|first }}</div>
  </foreignObject>
  {% if image_url %}<image href="{{ image_url }}" width="200" height="300" preserveAspectRatio="xMidYMid slice"/>{% endif %}
</svg>
