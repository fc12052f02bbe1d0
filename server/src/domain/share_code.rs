//! Six-character codes that give access to a bike.

const ALPHABET: &[u8] = b"ABCDEFGHIJKLMNOPQRSTUVWXYZ23456789";
const CODE_LENGTH: usize = 6;

/// Draws from the thread-local generator, which is cryptographically secure.
pub fn generate_share_code() -> String {
    (0..CODE_LENGTH)
        .map(|_| char::from(ALPHABET[rand::random_range(0..ALPHABET.len())]))
        .collect()
}

/// Converts typed or pasted text to the stored form. Every separator is dropped, because keyboards
/// and messengers substitute many kinds of dash and space.
pub fn normalize_share_code(input: &str) -> String {
    input
        .chars()
        .filter(|character| character.is_alphanumeric())
        .flat_map(char::to_uppercase)
        .map(|character| match character {
            '0' => 'O',
            '1' => 'I',
            other => other,
        })
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn normalization_ignores_case_spaces_and_dashes() {
        for input in [
            " k7m-4qx ",
            "K7M\u{2013}4QX",
            "k7m\u{2011}4qx\n",
            "K7M\u{a0}\u{2212}\u{200b}4QX",
        ] {
            assert_eq!(normalize_share_code(input), "K7M4QX", "input: {input:?}");
        }
    }

    #[test]
    fn normalization_reads_zero_and_one_as_letters() {
        assert_eq!(normalize_share_code("b01ler"), "BOILER");
    }

    #[test]
    fn normalization_keeps_every_alphabet_character() {
        let alphabet = str::from_utf8(ALPHABET).unwrap();

        assert_eq!(normalize_share_code(alphabet), alphabet);
    }
}
