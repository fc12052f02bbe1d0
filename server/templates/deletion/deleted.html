{% extends "base.html" %}

{% block content %}
<span class="tag ok">Confirmed {{ confirmed_at.format("%-d %B %Y, %H:%M UTC") }}</span>
<h1>Your account is deleted</h1>
<p>We’ve erased your Quietlink account, your bikes and everything we held from Strava. We have no email address for you, so save this page if you want a record.</p>
<section class="card">
  <h2>Two last things</h2>
  <ul>
    <li>We’ve asked Strava to remove Quietlink’s access. You can check under <a href="https://www.strava.com/settings/apps">My Apps on Strava</a>.</li>
    <li>If the app is still on a phone, uninstall it to remove the copy kept there.</li>
  </ul>
</section>
{% endblock %}
