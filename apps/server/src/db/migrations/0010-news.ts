export default /* sql */ `
CREATE TABLE news_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  feed_url text,
  key text NOT NULL,
  language text,
  title text NOT NULL,
  body jsonb NOT NULL,
  cover jsonb,
  source jsonb CHECK ((source IS NULL) = (feed_url IS NULL)),
  published_at timestamptz NOT NULL,
  UNIQUE NULLS NOT DISTINCT (feed_url, key)
);

CREATE TABLE news_images (
  id uuid PRIMARY KEY,
  item_id uuid NOT NULL REFERENCES news_items ON DELETE CASCADE,
  media_type text NOT NULL,
  bytes bytea NOT NULL
);
CREATE INDEX ON news_images (item_id);
`;
