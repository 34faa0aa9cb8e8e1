import type * as z from 'zod';

/** Who may call: anyone, a user with a verified e-mail address, a member of `shop_id`, or its owner. */
export type AccessLevel = 'public' | 'user' | 'member' | 'owner';

/** The contract of one callable. Requests of `member` and `owner` operations also carry `shop_id`. */
export interface Operation<
  Access extends AccessLevel = AccessLevel,
  Request extends z.ZodType<object, object> = z.ZodType<object, object>,
  Response extends z.ZodType = z.ZodType,
> {
  name: string;
  access: Access;
  request: Request;
  response: Response;
}

export type ShopOperation = Operation<'member' | 'owner'>;
export type RequestOf<Definition extends Operation> = z.output<Definition['request']>;
export type ResponseOf<Definition extends Operation> = z.output<Definition['response']>;

export function defineOperation<Definition extends Operation>(definition: Definition): Definition {
  return definition;
}
