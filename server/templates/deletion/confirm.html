{% extends "base.html" %}

{% block content %}
<h1>Delete everything?</h1>
<p>You’re signed in as <strong><bdi>{{ display_name }}</bdi></strong>. This can’t be undone.</p>
{% include "deletion/consequences.html" %}
<form method="post" action="delete-account/confirm">
  <input type="hidden" name="csrf_token" value="{{ csrf_token }}">
  <label for="confirmation">Type DELETE to confirm</label>
  <input id="confirmation" name="confirmation" required autocomplete="off" autocapitalize="characters" autocorrect="off" spellcheck="false"
    {% if let Some(text) = rejected_text %}value="{{ text }}" aria-invalid="true" aria-describedby="confirmation-error" autofocus{% endif %}>
  {% if rejected_text.is_some() %}
  <p id="confirmation-error" class="field-error" role="alert">That isn’t the word DELETE, so nothing was deleted.</p>
  {% endif %}
  <button class="button destructive">Delete everything</button>
  <a class="button" href="delete-account/cancel">Keep my account</a>
</form>
{% endblock %}
