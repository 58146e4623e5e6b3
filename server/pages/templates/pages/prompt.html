{# Takes `action_label` and `prompt_text`. A page whose `app_url` is empty only offers the stores. #}
<section class="prompt">
  {% if app_url %}<a class="button" href="{{ app_url }}">{{ action_label|default:"Open in Pacemark" }}</a>{% endif %}
  <p class="small muted">{{ prompt_text|default:"New here? Pacemark is the reading planner for iPhone and Android that helps you finish what you start." }}</p>
  {% if app_store_url or play_store_url %}
    <div class="stores">
      {% if app_store_url %}<a class="button secondary" href="{{ app_store_url }}">Get it for iPhone</a>{% endif %}
      {% if play_store_url %}<a class="button secondary" href="{{ play_store_url }}">Get it for Android</a>{% endif %}
    </div>
  {% endif %}
</section>
