use std::process::Command;

use quietlink_server::config::append_path;

use crate::support::parse_config;

#[test]
fn missing_variable_is_named() {
    let required_names = [
        "DATABASE_URL",
        "BIND_ADDRESS",
        "PUBLIC_URL",
        "SESSION_SECRET",
        "TOKEN_ENCRYPTION_KEY",
        "STRAVA_CLIENT_ID",
        "STRAVA_CLIENT_SECRET",
    ];

    for name in required_names {
        let error = parse_config(&[(name, "")]).unwrap_err();
        assert_eq!(error.to_string(), format!("{name} is required"));
    }
}

#[test]
fn invalid_variable_is_named_without_its_value() {
    let invalid_variables = [
        ("DATABASE_URL", "db.example"),
        ("BIND_ADDRESS", "8080"),
        ("PUBLIC_URL", "localhost:8080"),
        ("SESSION_SECRET", "too-short"),
        ("TOKEN_ENCRYPTION_KEY", "dG9vLXNob3J0"),
        ("APP_REDIRECT_URIS", "quietlink://auth,auth"),
        ("STRAVA_OAUTH_URL", "strava.example"),
        ("STRAVA_API_URL", "strava.example"),
        ("STRAVA_MIN_SYNC_INTERVAL_SECONDS", "-1"),
        ("STRAVA_WEBHOOK_SECRET", "has/slash"),
        ("SENTRY_DSN", "sentry.example"),
    ];

    for (name, value) in invalid_variables {
        let message = parse_config(&[(name, value)]).unwrap_err().to_string();
        assert!(
            message.starts_with(&format!("{name} is invalid: ")),
            "{message}"
        );
        assert!(!message.contains(value), "{message}");
    }
}

#[test]
fn empty_optional_variable_is_unset() {
    let optional_names = [
        "APP_REDIRECT_URIS",
        "STRAVA_OAUTH_URL",
        "STRAVA_API_URL",
        "STRAVA_MIN_SYNC_INTERVAL_SECONDS",
        "STRAVA_WEBHOOK_SECRET",
        "SENTRY_DSN",
    ];

    let config = parse_config(&optional_names.map(|name| (name, ""))).unwrap();

    assert_eq!(
        config.app_redirect_uris,
        ["quietlink://auth".parse().unwrap()]
    );
    assert_eq!(
        config.strava_oauth_url.as_str(),
        "https://www.strava.com/oauth"
    );
    assert_eq!(
        config.strava_api_url.as_str(),
        "https://www.strava.com/api/v3"
    );
    assert_eq!(config.strava_min_sync_interval_seconds, 60);
    assert!(config.strava_webhook_secret.is_none());
    assert!(config.sentry_dsn.is_none());
}

#[test]
fn redirect_uri_list_allows_spaces() {
    let config = parse_config(&[("APP_REDIRECT_URIS", "quietlink://auth, preview://auth")]);

    assert_eq!(
        config.unwrap().app_redirect_uris[1].as_str(),
        "preview://auth"
    );
}

#[test]
fn append_path_keeps_base_path_with_or_without_trailing_slash() {
    for base_url in [
        "https://strava.example/api/v3",
        "https://strava.example/api/v3/",
    ] {
        let url = append_path(&base_url.parse().unwrap(), "/athlete");
        assert_eq!(url.path(), "/api/v3/athlete");
    }
}

#[test]
fn binary_refuses_to_start_with_one_line() {
    let output = Command::new(env!("CARGO_BIN_EXE_quietlink-server"))
        .env_clear()
        .output()
        .unwrap();

    assert!(!output.status.success());
    assert_eq!(output.stderr, b"Error: DATABASE_URL is required\n");
}
