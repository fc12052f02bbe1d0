<section class="card">
  <h2>What goes</h2>
  <ul>
    <li>Your bikes, with their chains, rides, reminders, notes and history. Anyone you shared them with loses them too.</li>
    <li>Your presets, nicknames and mutes, and your access to other people’s bikes.</li>
    <li>Your name and Quietlink’s link to Strava.</li>
  </ul>
  <h2>What stays</h2>
  <ul>
    <li>Your Strava account and everything in it.</li>
    <li>What you logged on other people’s bikes, shown as “Deleted user”.</li>
  </ul>
</section>
