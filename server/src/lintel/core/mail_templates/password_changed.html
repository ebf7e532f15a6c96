{% extends "layout.html" %}

{% block heading %}Your password was changed{% endblock %}

{% block content %}
<p>
  Your Lintel account has a new password, and your other devices were signed out. If this was you,
  there is nothing more to do.
</p>
{% endblock %}

{% block note %}
Wasn't you? Reset your password now from Lintel's sign-in screen. That signs everyone else out.
{% endblock %}
