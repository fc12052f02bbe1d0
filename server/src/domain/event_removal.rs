//! An event cannot be removed while a later one has reset the same counter.

use uuid::Uuid;

use super::{
    counters::EventRecord,
    kinds::{ChainKind, EventKind},
};

#[derive(PartialEq)]
enum Counter {
    SinceApply,
    SinceDegrease,
    SinceDone,
    QuickLinkSplits,
    ChainKind,
}

/// Returns the latest of `events` that blocks the removal of `event_id`.
pub fn find_blocking_event(events: &[EventRecord], event_id: Uuid) -> Option<&EventRecord> {
    let event = events.iter().find(|event| event.id == event_id)?;
    events
        .iter()
        .filter(|other| other.get_sort_key() > event.get_sort_key())
        .filter(|other| resets_same_counter(event, other))
        .max_by_key(|other| other.get_sort_key())
}

fn resets_same_counter(event: &EventRecord, other: &EventRecord) -> bool {
    let has_same_subject =
        event.chain_id.or(event.reminder_id) == other.chain_id.or(other.reminder_id);
    has_same_subject
        && list_reset_counters(event)
            .iter()
            .any(|counter| list_reset_counters(other).contains(counter))
}

fn list_reset_counters(event: &EventRecord) -> &'static [Counter] {
    match (event.kind, event.chain_kind) {
        (EventKind::Wax | EventKind::Oil, _) => &[Counter::SinceApply],
        (EventKind::Degrease, _) => &[Counter::SinceDegrease],
        (EventKind::Check, _) => &[Counter::SinceDone],
        (EventKind::ReplaceQuickLink, _) => &[Counter::QuickLinkSplits],
        (EventKind::ChangeKind, Some(ChainKind::Oil)) => {
            &[Counter::ChainKind, Counter::SinceDegrease]
        }
        (EventKind::ChangeKind, _) => &[Counter::ChainKind],
        _ => &[],
    }
}
