export const LINK_REQUEST_QUERY_KEY = ['linkRequests'];
