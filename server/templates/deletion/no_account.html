{% extends "base.html" %}

{% block content %}
<span class="tag ok">Nothing to delete</span>
<h1>No Quietlink account found</h1>
<p>We hold no data for this Strava account, and signing in here didn’t create any.</p>
<section class="card">
  <h2>Have another Strava account?</h2>
  <p>Log out on <a href="https://www.strava.com">strava.com</a>, then start again with the one you used in the app.</p>
  <a class="button" href="delete-account">Start again</a>
</section>
{% endblock %}
