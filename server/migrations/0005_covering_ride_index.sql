-- Every write to a bike reads all its rides, each of which lies on a different page of the table.
-- This index holds what that read needs.
drop index strava_rides_bike_id_start_at_idx;
create index on strava_rides (bike_id, start_at)
    include (distance_m, included_in_initial_values, strava_activity_id);
