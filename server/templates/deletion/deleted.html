{% extends "base.html" %}

{% block content %}
<span class="tag ok">Confirmed {{ confirmed_at.format("%-d %B %Y, %H:%M UTC") }}</span>
<h1>Your account is deleted</h1>
<p>We’ve erased your Quietlink account, your bikes and everything we held from Strava. We have no email address for you, so save this page if you want a record.</p>
<section class="card">
  <h2>Two last things</h2>
  <ul>
    <li>We’ve asked Strava to remove Quietlink’s access. You can check under <a href="https://www.strava.com/settings/apps">My Apps on Strava</a>.</li>
    <li>A phone that’s still signed in erases its copy the next time the app connects. Uninstalling the app erases it too.</li>
  </ul>
</section>
{% endblock %}
