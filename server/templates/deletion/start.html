{% extends "base.html" %}

{% block root %}./{% endblock %}

{% block content %}
<h1>Delete your account</h1>
<p>You don’t need the app. Sign in with Strava so we know which account is yours.</p>
{% include "deletion/consequences.html" %}
<a class="button strava" href="delete-account/sign-in">Continue with Strava</a>
<p class="caption">Nothing is deleted until you confirm.</p>
{% endblock %}
