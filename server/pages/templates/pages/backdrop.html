<svg class="backdrop" aria-hidden="true"><rect width="100%" height="100%" fill="{{ palette.background }}"/></svg>
