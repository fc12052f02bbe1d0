<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="theme-color" content="#161826">
    <title>{% block title %}Delete your account{% endblock %} · Quietlink</title>
    <base href="{% block root %}../{% endblock %}">
    <link rel="stylesheet" href="style.css">
  </head>
  <body>
    <header>
      <svg width="44" height="44" viewBox="-22 -22 44 44" aria-hidden="true">
        <path transform="rotate(-35)" fill-rule="evenodd" d="M-3.8-5.6Q0-2.75 3.8-5.6a7 7 0 1 1 0 11.2Q0 2.75-3.8 5.6a7 7 0 1 1 0-11.2ZM-10.4 0a2.4 2.4 0 1 0 4.8 0 2.4 2.4 0 1 0-4.8 0ZM5.6 0a2.4 2.4 0 1 0 4.8 0 2.4 2.4 0 1 0-4.8 0Z"/>
      </svg>
      Quietlink
    </header>
    <main>
      {% block content %}{% endblock %}
    </main>
    <footer>
      <a href="privacy">Privacy</a>
      <a href="delete-account">Delete account</a>
    </footer>
  </body>
</html>
