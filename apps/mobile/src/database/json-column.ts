/** The text of a JSON column. The type parameter records what it parses to. */
export type Json<Value> = string & { readonly parsedType?: Value };

export function parseJson<Value>(text: Json<Value>): Value {
  return JSON.parse(text) as Value;
}
