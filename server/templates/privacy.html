{% extends "base.html" %}

{% block title %}Privacy{% endblock %}

{% block root %}./{% endblock %}

{% block content %}
<h1>Privacy</h1>
<p>Quietlink keeps what it needs to count the distance on your chains and remind you in time. No ads, no analytics, no email address, and nothing is sold or used to train AI.</p>

<section class="card">
  <h2>What we store</h2>
  <ul>
    <li><strong>From Strava, with your consent:</strong> your name, athlete number and choice of units, the bikes you import, and each ride’s number, start time and distance. Never its title or route. The keys that let us read these are encrypted.</li>
    <li><strong>What you enter:</strong> bikes, chains, services, distances, reminders, flags, notes, presets, nicknames and mutes.</li>
    <li><strong>To prevent abuse:</strong> when you typed a wrong share code. Your IP address is held briefly in memory, and isn’t saved with your account.</li>
  </ul>
  <p>The app keeps a copy on your phone so it works offline. These pages set one cookie, only when you sign in to delete your account.</p>
</section>

<section class="card">
  <h2>Who sees it</h2>
  <ul>
    <li><strong>People you share a bike with</strong> see your name and that bike’s chains, reminders, history, notes and members. They see its distances change, private rides included, but not your individual Strava rides.</li>
    <li><strong>Anyone with a bike’s code</strong> can see its name and its owner’s, and join it. The owner can replace the code or remove someone at any time.</li>
    <li><strong>Only you</strong> see your nicknames and mutes.</li>
    <li><strong>Sentry</strong> may receive a technical report when something breaks. It holds no names, notes, share codes or sign-in keys.</li>
    <li><strong>Strava</strong> may collect and use data about how Quietlink uses its service, under <a href="https://www.strava.com/legal/privacy">its own privacy policy</a>.</li>
  </ul>
</section>

<section class="card">
  <h2>How long we keep it</h2>
  <ul>
    <li>Your account and bikes stay until you delete them.</li>
    <li>A ride you delete on Strava is removed here when Strava tells us or a sync finds it gone. Resync in Settings checks every ride.</li>
    <li>If you revoke Quietlink on Strava and don’t reconnect within 28 days, we erase your individual rides. Only distance totals stay, so your counters remain right.</li>
  </ul>
</section>

<section class="card">
  <h2>Your choices</h2>
  <ul>
    <li><strong>Get a copy.</strong> Export your data from Settings in the app.</li>
    <li><strong>Correct it.</strong> Edit or remove entries in the app. Your name follows Strava each time you sign in.</li>
    <li><strong>Withdraw consent.</strong> Revoke Quietlink under <a href="https://www.strava.com/settings/apps">My Apps on Strava</a>, and we stop reading your rides.</li>
    <li><strong>Erase it.</strong> Choose “Delete everything” in Settings, or <a href="delete-account">delete your account here</a>. It happens at once. What you logged on other people’s bikes stays, shown as “Deleted user”.</li>
  </ul>
  <p>You can also object to or ask us to restrict how we use your data, and complain to your data protection authority.</p>
  {% if let Some(url) = support_url %}
  <a class="button" href="{{ url }}">Contact us</a>
  {% endif %}
</section>
{% endblock %}
