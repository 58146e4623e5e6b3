<!doctype html>
{# Mail clients drop external styles and fonts, so the layout uses tables and inline styles. #}
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>{{ content.subject }}</title>
    <style>
      @media (prefers-color-scheme: dark) {
        .page { background: #09090b !important; }
        .card { background: #131318 !important; border-color: #27272e !important; }
        .title { color: #f2f2f2 !important; }
        .muted { color: #a1a1aa !important; }
        .accent { color: #ff8a4c !important; }
        .button { background: #ff8a4c !important; color: #1c0a00 !important; }
      }
    </style>
  </head>
  <body class="page" style="margin: 0; padding: 32px 16px; background: #f6f6f9; font-family: -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;">
    <table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width: 100%; max-width: 460px;">
      <tr>
        <td class="card" align="center" style="padding: 36px 24px; border: 1px solid #dcdce1; border-radius: 22px; background: #ffffff;">
          {# The app's icon, drawn with boxes because mail clients drop SVG. #}
          <div aria-hidden="true" style="width: 34px; padding: 14px 21px; border-radius: 18px; background: #ff8a4c;">
            <table role="presentation" cellpadding="0" cellspacing="3" style="width: 34px; padding: 5px 4px 2px; border-radius: 5px 5px 0 0; background: #1c0a00;">
              <tr valign="bottom">
                <td><div style="height: 9px; border-radius: 3px; background: #ff8a4c;"></div></td>
                <td><div style="height: 15px; border-radius: 3px; background: #ff8a4c;"></div></td>
                <td><div style="height: 22px; border-radius: 3px; background: #ff8a4c;"></div></td>
              </tr>
            </table>
            <div style="border: solid #1c0a00; border-width: 3px 17px 10px; border-bottom-color: #ff8a4c;"></div>
          </div>
          <p class="accent" style="margin: 20px 0 8px; color: #b93f0b; font: 12px Menlo, Consolas, monospace; letter-spacing: 2px;">PACEMARK</p>
          <h1 class="title" style="margin: 0; color: #121216; font-size: 26px; line-height: 32px; letter-spacing: -0.5px;">{{ content.subject }}</h1>
          <p class="muted" style="margin: 10px 0 26px; color: #55555f; font-size: 16px; line-height: 23px;">{{ content.introduction }}</p>
          <a class="button" href="{{ url }}" style="display: block; padding: 15px 20px; border-radius: 28px; background: #b93f0b; color: #ffffff; font-size: 16px; font-weight: 600; text-decoration: none;">{{ content.action }}</a>
          <p class="muted" style="margin: 18px 0 0; color: #55555f; font-size: 13px;">The link works once, for {{ lifetime_minutes }} minutes.</p>
        </td>
      </tr>
      <tr>
        <td class="muted" align="center" style="padding: 20px 12px; color: #55555f; font-size: 13px; line-height: 19px;">
          If you didn’t ask for this e-mail, you can ignore it. Button not working? Use this address:<br>
          <a class="accent" href="{{ url }}" style="color: #b93f0b; word-break: break-all;">{{ url }}</a>
        </td>
      </tr>
    </table>
  </body>
</html>
