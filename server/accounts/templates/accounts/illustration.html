{# Takes `symbol`: mail, clock, bin or check. #}
<svg class="illustration" viewBox="0 0 180 116" aria-hidden="true">
  <rect class="side" x="8" y="28" width="56" height="84" rx="6" transform="rotate(-13 8 28)"/>
  <rect class="side" x="117" y="15" width="56" height="84" rx="6" transform="rotate(13 117 15)"/>
  <rect class="front" x="55" y="1" width="70" height="104" rx="6"/>
  {% if symbol == "mail" %}<path class="symbol" d="M76 43h28v20H76zM76 45l14 10 14-10"/>
  {% elif symbol == "clock" %}<path class="symbol" d="M77 53a13 13 0 1 0 26 0a13 13 0 1 0-26 0M90 45v8l6 4"/>
  {% elif symbol == "bin" %}<path class="symbol" d="M78 45h24M81 45l1 21h16l1-21M86 45v-5h8v5"/>
  {% else %}<path class="symbol" d="M78 54l8 8 16-17"/>{% endif %}
</svg>
