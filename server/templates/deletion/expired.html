{% extends "base.html" %}

{% block content %}
<span class="tag warning">Signed out</span>
<h1>This page has expired</h1>
<p>To keep your account safe, a sign-in here lasts 15 minutes and works only in the browser where you started, with cookies allowed. Sign in again to carry on.</p>
<a class="button strava" href="delete-account/sign-in">Continue with Strava</a>
{% endblock %}
