import type { Schemas } from './types';

/** Failures that the app detects without a response from the server. */
type ClientErrorCode =
  'unreachable' | 'timeout' | 'file_missing' | 'unexpected';

export type ErrorCode = Schemas['ErrorCode'] | ClientErrorCode;

export const ERROR_MESSAGES: Record<ErrorCode, string> = {
  unreachable: "Can't reach Lintel. Check your connection and try again.",
  timeout: 'The connection is too slow right now. Try again.',
  file_missing: 'That file is no longer on this phone. Add it again.',
  unexpected: 'Something went wrong. Try again.',

  invalid_request:
    "Some of these details couldn't be accepted. Check them and try again.",
  invalid_range: "High can't be less than low.",
  not_found: 'This, or something it belongs to, has been deleted.',
  edit_conflict: 'It was changed more recently on another device.',
  request_too_large:
    "That's too large to send. A PDF can be up to 40 MB, a photo 20 MB and a scan 200 MB.",
  rate_limited: 'Too many attempts. Wait a little and try again.',
  storage_full: 'Lintel has no room for new files right now. Try again later.',
  service_unavailable: 'Lintel is unavailable right now. Try again soon.',
  internal_error: 'Lintel had a problem on its side. Try again soon.',

  unauthorized: 'Your session has ended. Sign in again.',
  invalid_credentials: "That email and password don't match.",
  email_taken:
    'That email already has an account. Sign in, or reset its password.',
  wrong_password: "That isn't your current password.",
  invalid_reset_code: 'That code is wrong or has expired. Ask for a new one.',
  openid_failed: "That sign-in couldn't be verified. Try again.",
  openid_email_taken:
    'That email already has an account. Sign in with its password, or reset it.',

  file_empty: 'That file is empty. Save or download it again.',
  file_unsupported:
    "That file isn't a PDF or a photo. Use a PDF, JPEG, PNG, HEIC or WebP.",
  file_not_pdf:
    "That file isn't a PDF. Choose the report's PDF, or scan its pages.",
  file_damaged:
    'That file is damaged or incomplete. Save or download it again.',
  file_encrypted:
    'That PDF is password-protected. Save a copy without the password.',
  pdf_too_large: 'That PDF is over the 40 MB limit.',
  pdf_too_many_pages: 'That PDF is over the 500-page limit.',
  image_too_large: 'That photo is over the 20 MB limit.',
  image_too_many_pixels: 'That photo is over the 110-megapixel limit.',
  scan_too_large: 'That scan is over the 200 MB limit.',
  scan_too_many_pages: 'A scan can have up to 60 pages.',

  analysis_failed: "Couldn't analyse this report, try again",
  ai_unavailable: "The AI model didn't answer. Try again.",
  purchase_price_required: 'Add purchase price to start tracking value.',
};
