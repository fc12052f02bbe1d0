{% extends "base.html" %}

{% block content %}
<span class="tag ok">Signed out</span>
<h1>Deletion cancelled</h1>
<p>You can close this page and carry on in the app.</p>
{% endblock %}
