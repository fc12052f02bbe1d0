//! Limits requests by client address on the routes that need no session. Signed-in traffic is
//! exempt, because many phones share one carrier address.

use std::{
    net::{IpAddr, Ipv6Addr, SocketAddr},
    num::NonZeroU32,
    sync::{
        Arc,
        atomic::{AtomicU64, Ordering},
    },
};

use axum::{
    extract::{ConnectInfo, Request, State},
    http::{HeaderMap, HeaderName},
};
use governor::{DefaultKeyedRateLimiter, Quota};

use super::error::{ApiError, ApiResult, ErrorCode};

const REQUESTS_PER_SECOND: NonZeroU32 = NonZeroU32::new(10).unwrap();
const BURST_SIZE: NonZeroU32 = NonZeroU32::new(100).unwrap();
const REQUESTS_PER_PRUNE: u64 = 1024;
/// One IPv6 subscriber controls a whole /64.
const IPV6_SUBSCRIBER_MASK: Ipv6Addr = Ipv6Addr::from_bits(u128::MAX << 64);

pub struct AddressLimiter {
    buckets: DefaultKeyedRateLimiter<IpAddr>,
    request_count: AtomicU64,
    client_ip_header: Option<HeaderName>,
}

impl AddressLimiter {
    pub fn new(client_ip_header: Option<HeaderName>) -> Self {
        let quota = Quota::per_second(REQUESTS_PER_SECOND).allow_burst(BURST_SIZE);
        Self {
            buckets: DefaultKeyedRateLimiter::keyed(quota),
            request_count: AtomicU64::default(),
            client_ip_header,
        }
    }

    /// Reads the last address in the header: the proxy appends it, and a client can forge the rest.
    fn read_forwarded_address(&self, headers: &HeaderMap) -> Option<IpAddr> {
        let header = headers
            .get_all(self.client_ip_header.as_ref()?)
            .iter()
            .next_back()?;
        header
            .to_str()
            .ok()?
            .rsplit(',')
            .next()?
            .trim()
            .parse()
            .ok()
    }

    fn check_address(&self, address: IpAddr) -> ApiResult<()> {
        let request_count = self.request_count.fetch_add(1, Ordering::Relaxed);
        if request_count.is_multiple_of(REQUESTS_PER_PRUNE) {
            self.buckets.retain_recent();
            self.buckets.shrink_to_fit();
        }
        let key = match address.to_canonical() {
            IpAddr::V6(address) => IpAddr::V6(address & IPV6_SUBSCRIBER_MASK),
            address => address,
        };
        self.buckets.check_key(&key).map_err(|_| {
            ApiError::new(
                ErrorCode::RateLimited,
                "too many requests from this address",
            )
        })
    }
}

pub async fn limit_by_address(
    State(limiter): State<Arc<AddressLimiter>>,
    ConnectInfo(peer): ConnectInfo<SocketAddr>,
    request: Request,
) -> ApiResult<Request> {
    let forwarded_address = limiter.read_forwarded_address(request.headers());
    limiter.check_address(forwarded_address.unwrap_or(peer.ip()))?;
    Ok(request)
}
