//! Strava's OAuth endpoints. Nothing here reads or writes the database.

use std::{borrow::Cow, time::Duration};

use anyhow::anyhow;
use chrono::{DateTime, TimeDelta, Utc};
use oauth2::{
    AccessToken, AsyncHttpClient, AuthType, AuthUrl, AuthorizationCode, ClientId, ClientSecret,
    CsrfToken, EndpointNotSet, EndpointSet, HttpRequest, HttpResponse, RedirectUrl, RefreshToken,
    RequestTokenError, Scope, StandardRevocableToken, TokenUrl,
    basic::{BasicErrorResponse, BasicRevocationErrorResponse, BasicTokenIntrospectionResponse},
};
use oauth2_reqwest::ReqwestClient;
use secrecy::{ExposeSecret, SecretString};
use serde::{Deserialize, Serialize};
use url::Url;

use super::{
    error::{StravaError, StravaResult},
    scopes::{SIGN_IN_SCOPE, parse_scopes},
    token_response::StravaTokenResponse,
};
use crate::config::{Config, append_path};

/// A shutdown waits for up to three requests with this timeout.
const REVOKE_TIMEOUT: Duration = Duration::from_secs(3);
const EXPIRY_MARGIN: TimeDelta = TimeDelta::minutes(5);

/// The token types redact themselves in `Debug` output.
#[derive(Debug, Clone, Serialize, Deserialize)]
pub struct Tokens {
    pub access_token: AccessToken,
    pub refresh_token: RefreshToken,
    pub expires_at: DateTime<Utc>,
}

impl Tokens {
    pub fn is_refresh_due(&self) -> bool {
        self.expires_at - EXPIRY_MARGIN <= Utc::now()
    }
}

/// The result of a code exchange.
#[derive(Debug)]
pub struct Grant {
    pub athlete_id: i64,
    pub display_name: String,
    pub tokens: Tokens,
    pub scopes: Vec<String>,
}

/// A client with the authorization and token endpoints set.
type TokenClient = oauth2::Client<
    BasicErrorResponse,
    StravaTokenResponse,
    BasicTokenIntrospectionResponse,
    StandardRevocableToken,
    BasicRevocationErrorResponse,
    EndpointSet,
    EndpointNotSet,
    EndpointNotSet,
    EndpointNotSet,
    EndpointSet,
>;

pub struct OAuthClient {
    client: TokenClient,
    http: reqwest::Client,
    client_secret: SecretString,
    oauth_url: Url,
    public_url: Url,
}

impl OAuthClient {
    pub fn new(config: &Config, http: reqwest::Client) -> Self {
        let oauth_url = config.strava_oauth_url.clone();
        let client_secret = config.strava_client_secret.clone();
        let client = oauth2::Client::new(ClientId::new(config.strava_client_id.clone()))
            .set_client_secret(ClientSecret::new(client_secret.expose_secret().to_owned()))
            .set_auth_type(AuthType::RequestBody)
            .set_auth_uri(AuthUrl::from_url(append_path(&oauth_url, "/authorize")))
            .set_token_uri(TokenUrl::from_url(append_path(&oauth_url, "/token")));
        Self {
            client,
            http,
            client_secret,
            oauth_url,
            public_url: config.public_url.clone(),
        }
    }

    /// The address of Strava's consent page. `redirect_path` is a route of this server, and `scope`
    /// is comma-separated. Without `force_consent`, Strava skips the page for a returning athlete.
    pub fn build_authorize_url(
        &self,
        redirect_path: &str,
        scope: &str,
        state: &str,
        force_consent: bool,
    ) -> Url {
        let redirect_url = RedirectUrl::from_url(append_path(&self.public_url, redirect_path));
        let approval_prompt = if force_consent { "force" } else { "auto" };
        let (url, _) = self
            .client
            .authorize_url(|| CsrfToken::new(state.to_owned()))
            .set_redirect_uri(Cow::Owned(redirect_url))
            .add_scope(Scope::new(scope.to_owned()))
            .add_extra_param("approval_prompt", approval_prompt)
            .url();
        url
    }

    /// The granted scopes come from the token response, else from the redirect's `scope` parameter,
    /// else they are the requested ones.
    pub async fn exchange_code(
        &self,
        code: &str,
        redirect_scope: Option<&str>,
    ) -> StravaResult<Grant> {
        let response = self
            .client
            .exchange_code(AuthorizationCode::new(code.to_owned()))
            .request_async(&|request| send_token_request(self.http.clone(), request))
            .await?;
        let tokens = Tokens {
            expires_at: response.get_expiry(),
            access_token: response.access_token,
            refresh_token: require_field(response.refresh_token, "refresh_token")?,
        };
        let athlete = require_field(response.athlete, "athlete")?;
        let scope = response.scope.as_deref().or(redirect_scope);
        Ok(Grant {
            athlete_id: athlete.id,
            display_name: athlete.get_display_name(),
            tokens,
            scopes: parse_scopes(scope.unwrap_or(SIGN_IN_SCOPE)),
        })
    }

    /// The refresh token in `tokens` can stop working as soon as Strava answers.
    pub(super) async fn refresh_tokens(&self, tokens: &Tokens) -> StravaResult<Tokens> {
        let response = self
            .client
            .exchange_refresh_token(&tokens.refresh_token)
            .request_async(&|request| send_token_request(self.http.clone(), request))
            .await?;
        Ok(Tokens {
            expires_at: response.get_expiry(),
            access_token: response.access_token,
            refresh_token: response
                .refresh_token
                .unwrap_or_else(|| tokens.refresh_token.clone()),
        })
    }

    /// Ends the application's access to the athlete. A failure is only logged, because it must not
    /// block an account deletion.
    pub async fn revoke_grant(&self, tokens: &Tokens) {
        if let Err(revoke_error) = self.send_revoke_request(tokens).await
            && let Err(deauthorize_error) = self.send_deauthorize_request(tokens).await
        {
            tracing::warn!(%revoke_error, %deauthorize_error, "cannot revoke a Strava grant");
        }
    }

    /// Bypasses the oauth2 crate: this endpoint needs HTTP Basic, which the token endpoint refuses.
    async fn send_revoke_request(&self, tokens: &Tokens) -> StravaResult<()> {
        self.http
            .post(append_path(&self.oauth_url, "/revoke"))
            .basic_auth(
                self.client.client_id().as_str(),
                Some(self.client_secret.expose_secret()),
            )
            .form(&[("token", tokens.refresh_token.secret())])
            .timeout(REVOKE_TIMEOUT)
            .send()
            .await?
            .error_for_status()?;
        Ok(())
    }

    /// Strava retires this endpoint on 2027-06-01. It needs an access token that has not expired.
    async fn send_deauthorize_request(&self, tokens: &Tokens) -> StravaResult<()> {
        let tokens = if tokens.is_refresh_due() {
            &tokio::time::timeout(REVOKE_TIMEOUT, self.refresh_tokens(tokens))
                .await
                .map_err(|elapsed| StravaError::Unavailable(elapsed.into()))??
        } else {
            tokens
        };
        self.http
            .post(append_path(&self.oauth_url, "/deauthorize"))
            .form(&[("access_token", tokens.access_token.secret())])
            .timeout(REVOKE_TIMEOUT)
            .send()
            .await?
            .error_for_status()?;
        Ok(())
    }
}

/// Classifies a failure here, because the oauth2 crate discards the status and cannot parse
/// Strava's error envelope.
async fn send_token_request(
    http: reqwest::Client,
    request: HttpRequest,
) -> StravaResult<HttpResponse> {
    let response = ReqwestClient::from(http)
        .call(request)
        .await
        .map_err(|error| StravaError::Unavailable(error.into()))?;
    if !response.status().is_success() {
        return Err(StravaError::from_response(
            response.status(),
            response.body(),
        ));
    }
    Ok(response)
}

fn require_field<T>(value: Option<T>, name: &str) -> StravaResult<T> {
    value.ok_or_else(|| StravaError::Unavailable(anyhow!("the token response has no {name}")))
}

impl From<RequestTokenError<StravaError, BasicErrorResponse>> for StravaError {
    fn from(error: RequestTokenError<StravaError, BasicErrorResponse>) -> Self {
        match error {
            RequestTokenError::Request(error) => error,
            // Only the message is kept: a parse error holds the response body, with its tokens.
            error => Self::Unavailable(anyhow!("{error}")),
        }
    }
}
