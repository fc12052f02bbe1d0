{% extends "base.html" %}

{% block content %}
<span class="tag warning">Nothing was deleted</span>
<h1>Strava access is needed to sign in</h1>
<p>Quietlink has no passwords or email addresses, so Strava is the only way to tell that the account is yours.</p>
<a class="button strava" href="delete-account/sign-in">Continue with Strava</a>
{% endblock %}
