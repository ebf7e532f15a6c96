{% extends "layout.html" %}

{% block heading %}Reset your password{% endblock %}

{% block content %}
<p>Enter this code in the Lintel app. It works once, within {{ lifetime_minutes }} minutes.</p>
<p style="padding: 16px 8px; border-radius: 12px; background: #f1f5f9; text-align: center">
  <strong style="font: 700 28px/36px Menlo, Consolas, monospace; letter-spacing: 4px">{{ code }}</strong>
</p>
<p>Resetting signs you out on your other devices and disconnects any social sign-in.</p>
{% endblock %}

{% block note %}
Didn't ask for this? Ignore this email and your password stays the same. Never share the code.
{% endblock %}
