<!doctype html>
{#- Mail clients need tables and inline styles. The colours are the light theme of LOOK.md. #}
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 12px; background: #f4f5f1">
    <table
      role="presentation"
      align="center"
      width="100%"
      cellpadding="0"
      cellspacing="0"
      style="max-width: 520px; color: #141a16; font: 16px/24px Inter, 'Segoe UI', Helvetica, Arial, sans-serif; word-break: break-word"
    >
      <tr>
        <td style="padding: 20px 24px; border-bottom: 4px solid #f5b301; border-radius: 16px 16px 0 0; background: #17452c">
          <strong style="color: #ffffff; font-size: 22px">Windrow</strong>
        </td>
      </tr>
      <tr>
        <td style="padding: 28px 24px; border: 1px solid #e0e4db; border-top: 0; border-radius: 0 0 16px 16px; background: #ffffff">
          <h1 style="margin: 0 0 12px; font-size: 22px; line-height: 28px">{{ subject }}</h1>
          <p style="margin: 0 0 20px">{{ introduction }}</p>
          {%- if code %}
          <p style="margin: 0 0 20px; padding: 18px 8px; border-radius: 12px; background: #e1f0e5; text-align: center">
            <strong style="color: #1f5b3a; font: bold 30px/36px Menlo, Consolas, monospace; letter-spacing: 3px">{{ code }}</strong>
          </p>
          {%- endif %}
          <p style="margin: 0">{{ instructions }}</p>
        </td>
      </tr>
      <tr>
        <td style="padding: 16px 24px; color: #556058; font-size: 13px; line-height: 19px">{{ footnote }}</td>
      </tr>
    </table>
  </body>
</html>
