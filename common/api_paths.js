/** Matches the URL paths that the server answers itself; all others belong to the web client. */
export const SERVER_PATH_PATTERN =
  /^\/(account|auth|health|images|links|privacy|purchases|s|sync|terms)([/?]|$)/;
