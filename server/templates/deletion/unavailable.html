{% extends "base.html" %}

{% block content %}
<span class="tag warning">Not finished</span>
<h1>Something went wrong</h1>
<p>Quietlink or Strava isn’t answering right now. Try again in a few minutes.</p>
<a class="button strava" href="delete-account/sign-in">Continue with Strava</a>
{% endblock %}
