import * as v from 'valibot';

export const favouriteSchema = v.object({
  cityId: v.string(),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
});

export type Favourite = v.InferOutput<typeof favouriteSchema>;
