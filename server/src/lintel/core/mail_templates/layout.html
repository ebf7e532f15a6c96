{#- Mail clients drop style sheets and flexible boxes, hence the tables and inline styles. -#}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f1f5f9">
    <table
      role="presentation"
      align="center"
      cellpadding="0"
      cellspacing="0"
      style="width: 100%; max-width: 480px; font: 16px/24px system-ui, Arial, sans-serif"
    >
      <tr>
        <td style="padding: 0 24px 16px; color: #2563eb; font-size: 20px; font-weight: 700">
          Lintel
        </td>
      </tr>
      <tr>
        <td style="padding: 24px; border-radius: 16px; background: #ffffff; color: #0f172a">
          <h1 style="margin: 0; font-size: 22px; line-height: 28px">
            {% block heading %}{% endblock %}
          </h1>
          {% block content %}{% endblock %}
          <p style="margin: 0; color: #475569; font-size: 14px; line-height: 20px">
            {% block note %}{% endblock %}
          </p>
        </td>
      </tr>
    </table>
  </body>
</html>
