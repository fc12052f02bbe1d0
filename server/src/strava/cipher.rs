//! Authenticated encryption of stored tokens and of the OAuth `state` parameter.

use anyhow::Context;
use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};
use chacha20poly1305::{
    XChaCha20Poly1305, XNonce,
    aead::{Aead, Generate, KeyInit, Payload},
};
use secrecy::{ExposeSecret, SecretBox};
use serde::{Serialize, de::DeserializeOwned};

const NONCE_BYTES: usize = 24;

pub struct Cipher(XChaCha20Poly1305);

impl Cipher {
    pub fn new(key: &SecretBox<[u8; 32]>) -> Self {
        Self(XChaCha20Poly1305::new(key.expose_secret().into()))
    }

    /// Returns URL-safe text that decrypts only with the same `purpose`.
    pub fn encrypt_value(&self, purpose: &str, value: &impl Serialize) -> anyhow::Result<String> {
        let nonce = XNonce::generate();
        let payload = Payload {
            msg: &serde_json::to_vec(value)?,
            aad: purpose.as_bytes(),
        };
        let ciphertext = self.0.encrypt(&nonce, payload)?;
        Ok(BASE64_URL_SAFE_NO_PAD.encode([nonce.as_slice(), &ciphertext].concat()))
    }

    pub fn decrypt_value<T: DeserializeOwned>(
        &self,
        purpose: &str,
        text: &str,
    ) -> anyhow::Result<T> {
        let bytes = BASE64_URL_SAFE_NO_PAD.decode(text)?;
        let (nonce, ciphertext) = bytes
            .split_first_chunk::<NONCE_BYTES>()
            .context("the encrypted value is shorter than its nonce")?;
        let payload = Payload {
            msg: ciphertext,
            aad: purpose.as_bytes(),
        };
        let plaintext = self.0.decrypt(nonce.into(), payload)?;
        Ok(serde_json::from_slice(&plaintext)?)
    }
}
