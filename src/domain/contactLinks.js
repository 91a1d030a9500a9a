const PHONE_NUMBER_PATTERN = /\+?\d[\d\s()/.\-–]+\d/;

/** Returns the first number in phone without separators, or null. The trunk prefix in "+49 (0)171" is not dialed. */
function extractPhoneNumber(phone) {
  const number = phone?.match(PHONE_NUMBER_PATTERN)?.[0];
  return number?.replace('(0)', '').replace(/[^\d+]/g, '') ?? null;
}

/** Returns the `call`, `message` and `email` URLs of a customer. A URL is null if its attribute is missing. */
export function buildContactUrls({ phone, email }) {
  const phoneNumber = extractPhoneNumber(phone);
  return {
    call: phoneNumber && `tel:${phoneNumber}`,
    message: phoneNumber && `sms:${phoneNumber}`,
    email: email ? `mailto:${email.split('@').map(encodeURIComponent).join('@')}` : null,
  };
}
