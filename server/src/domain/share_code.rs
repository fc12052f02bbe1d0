//! Six-character codes that give access to a bike.

const ALPHABET: &[u8] = b"ABCDEFGHIJKLMNOPQRSTUVWXYZ23456789";
const CODE_LENGTH: usize = 6;

/// Draws from the thread-local generator, which is cryptographically secure.
pub fn generate_share_code() -> String {
    (0..CODE_LENGTH)
        .map(|_| char::from(ALPHABET[rand::random_range(0..ALPHABET.len())]))
        .collect()
}
