<a href="{{ url }}">{{ content.action }}</a>
