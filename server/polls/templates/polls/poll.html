{% extends "pages/base.html" %}
{% load pages static %}
{% block head %}<link rel="stylesheet" href="{% static 'polls/poll.css' %}">{% endblock %}
{% block content %}
  <section class="hero">
    {% if final_vote_count is None %}
      <span class="badge success">Closes in {{ poll.closes_at|timeuntil }}</span>
    {% else %}
      <span class="badge">Closed · {{ final_vote_count }} vote{{ final_vote_count|pluralize }}</span>
    {% endif %}
    <h1 dir="auto">{{ poll.question }}</h1>
  </section>
  <ul class="options">
    {% for option in poll.options.all %}
      <li class="card">
        <div class="row">
          {% if option.catalog_book %}{% book_cover option.catalog_book %}{% endif %}
          {% if option.image_media_id %}<img class="option-image" src="{% url 'poll-image' poll.share_token option.id %}" alt="">{% endif %}
          <div class="option-label">
            <strong dir="auto">{{ option.label }}</strong>
            {% if option.catalog_book %}<p class="small muted" dir="auto">{{ option.catalog_book.authors|join:", " }}</p>{% endif %}
          </div>
          {% if final_vote_count %}<span class="number">{% widthratio option.vote_count final_vote_count 100 %}%</span>{% endif %}
        </div>
        {% if final_vote_count %}<progress value="{{ option.vote_count }}" max="{{ final_vote_count }}" aria-label="{{ option.label }}"></progress>{% endif %}
      </li>
    {% endfor %}
  </ul>
{% endblock %}
{% block prompt %}
  {% if final_vote_count is None %}
    {% include "pages/prompt.html" with action_label="Vote in Pacemark" prompt_text="Your vote is secret. Results show once you have voted." %}
  {% else %}
    {{ block.super }}
  {% endif %}
{% endblock %}
