import { object, string } from 'yup';

// yup's own messages would quote the value back, however large it is.
const NOT_AN_OBJECT = 'The body must be a JSON object.';
const NOT_A_STRING = '${path} must be a string.';

/** Nothing is coerced: a code sent as a number may have lost its leading zeros. */
export const jsonBody = object().strict().required(NOT_AN_OBJECT).typeError(NOT_AN_OBJECT);

export const requiredString = string().defined(NOT_A_STRING).typeError(NOT_A_STRING);
