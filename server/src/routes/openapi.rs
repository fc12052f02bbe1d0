//! Completes the document that the handlers describe.

use utoipa::{
    OpenApi,
    openapi::{
        self, Content, Ref, ResponseBuilder,
        security::{Http, HttpAuthScheme, SecurityScheme},
    },
};

use crate::http::error::ApiError;

#[derive(OpenApi)]
#[openapi(
    info(title = "Quietlink API", description = "Distances are integer metres; times are UTC."),
    components(schemas(ApiError)),
    security(("session" = [])),
)]
struct BaseDocument;

pub fn build_openapi() -> openapi::OpenApi {
    let router = super::build_sign_in_router().merge(super::build_router());
    let mut document = BaseDocument::openapi().merge_from(router.into_openapi());
    document.info.license = None;
    document
        .components
        .get_or_insert_default()
        .add_security_scheme(
            "session",
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );
    add_error_responses(&mut document);
    document
}

fn add_error_responses(document: &mut openapi::OpenApi) {
    let error_response = ResponseBuilder::new()
        .description("The request failed; `code` says why")
        .content(
            "application/json",
            Content::new(Some(Ref::from_schema_name("ApiError"))),
        )
        .build();
    for path in document.paths.paths.values_mut() {
        let operations = [
            &mut path.get,
            &mut path.post,
            &mut path.put,
            &mut path.patch,
            &mut path.delete,
        ];
        for operation in operations.into_iter().flatten() {
            let responses = &mut operation.responses.responses;
            responses.insert("default".to_owned(), error_response.clone().into());
        }
    }
}
