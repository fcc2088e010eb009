const failure = (statusCode, code, message) => Object.assign(new Error(message), { statusCode, code });

/** A request that is understood and will not be done. It is free, and the app shows its own words for `code`. */
export const refusal = (code, message) => failure(422, code, message);

export const invalidReply = () => failure(502, 'invalid_reply', 'The model gave an answer that cannot be used.');
