//! The sync token: base64 of one (bike id, revision) entry for each bike that the phone has.

use std::collections::BTreeMap;

use base64::{Engine, engine::general_purpose::URL_SAFE_NO_PAD};
use uuid::Uuid;

const ENTRY_BYTES: usize = size_of::<Uuid>() + size_of::<i64>();

pub type BikeRevisions = BTreeMap<Uuid, i64>;

pub fn encode_sync_token(revisions: &BikeRevisions) -> String {
    let mut bytes = Vec::with_capacity(revisions.len() * ENTRY_BYTES);
    for (bike_id, revision) in revisions {
        bytes.extend(bike_id.as_bytes());
        bytes.extend(revision.to_be_bytes());
    }
    URL_SAFE_NO_PAD.encode(bytes)
}

pub fn decode_sync_token(token: &str) -> Option<BikeRevisions> {
    URL_SAFE_NO_PAD
        .decode(token)
        .ok()?
        .chunks(ENTRY_BYTES)
        .map(decode_entry)
        .collect()
}

fn decode_entry(entry: &[u8]) -> Option<(Uuid, i64)> {
    let (bike_id, revision) = entry.split_first_chunk()?;
    Some((
        Uuid::from_bytes(*bike_id),
        i64::from_be_bytes(revision.try_into().ok()?),
    ))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn decode_returns_encoded_revisions() {
        let revisions = BikeRevisions::from([(Uuid::from_u128(1), 7), (Uuid::max(), i64::MAX)]);
        assert_eq!(
            decode_sync_token(&encode_sync_token(&revisions)),
            Some(revisions)
        );
    }

    #[test]
    fn decode_rejects_truncated_token() {
        let token = encode_sync_token(&BikeRevisions::from([(Uuid::from_u128(1), 7)]));
        assert_eq!(decode_sync_token(&token[..28]), None);
    }
}
