-- Times are milliseconds since 1970, as on the wire.

create table users (
  uid uuid primary key,
  google_sub text unique,
  email text,
  display_name text,
  bio text not null default '',
  photo_url text,
  deleted boolean not null default false,
  created_at bigint not null,
  changed_at bigint not null
);

create table username_index (
  username text collate "C" primary key,
  -- Deferred, so that a rename can claim the new name before it lets go of the old one.
  uid uuid not null unique deferrable initially deferred references users
);

create table sessions (
  id uuid primary key,
  uid uuid not null references users,
  refresh_hash bytea not null unique,
  refreshed_at bigint not null
);
create index on sessions (uid);

create table device_tokens (
  token text primary key,
  uid uuid not null references users,
  session_id uuid not null references sessions on delete cascade,
  platform text not null,
  updated_at bigint not null
);
create index on device_tokens (session_id);

create table chats (
  id text collate "C" primary key,
  type text not null,
  title text,
  photo_url text,
  created_by uuid not null,
  created_at bigint not null,
  -- The chat's clock, and its value when messages were last erased.
  changed_at bigint not null default 0,
  erased_at bigint not null default 0
) with (fillfactor = 70);

create table members (
  chat_id text collate "C" not null references chats on delete cascade,
  uid uuid not null references users,
  is_admin boolean not null default false,
  standing bigint generated always as identity,
  joined_at bigint not null,
  delivered_up_to bigint not null default 0,
  read_up_to bigint not null default 0,
  muted_until bigint,
  primary key (chat_id, uid)
) with (fillfactor = 70);
-- Both columns, as in the other reversed keys below: whichever index a plan takes, it finds one row.
create index on members (uid, chat_id);

-- Where account deletion must look for messages, besides the chats a person is still in.
create table former_members (
  chat_id text collate "C" not null references chats on delete cascade,
  uid uuid not null references users,
  primary key (chat_id, uid)
);
create index on former_members (uid, chat_id);

-- No foreign keys: every write holds the chat's row, and a check per message would slow sending.
create table messages (
  chat_id text collate "C" not null,
  server_at bigint not null,
  changed_at bigint not null,
  client_at bigint not null,
  id uuid not null unique,
  sender_id uuid not null,
  kind text not null,
  text text not null,
  search_text text collate "C" not null,
  -- Null when it is too long for an index.
  short_search_text text collate "C"
    generated always as (case when octet_length(search_text) <= 2000 then search_text end) stored,
  event jsonb,
  reply_to_id uuid,
  photo_url text,
  photo_width integer,
  photo_height integer,
  edited_at bigint,
  unsent boolean,
  reactions jsonb,
  -- A chat's rows lie scattered among everyone else's, but its index entries lie together. So the
  -- index holds all that searching and counting need, and early vacuums let it answer alone.
  primary key (chat_id, server_at) include (sender_id, kind, unsent, short_search_text)
) with (autovacuum_vacuum_insert_scale_factor = 0.01);
create index on messages (chat_id, changed_at) where changed_at > server_at;

-- Each rise of a member's mark, so that Message Info can tell when it passed a message.
-- No foreign key, for the same reason as in `messages`.
create table receipt_advances (
  chat_id text collate "C" not null,
  uid uuid not null,
  mark text collate "C" not null,
  up_to bigint not null,
  advanced_at bigint not null,
  primary key (chat_id, uid, mark, up_to)
);

create table photos (
  url text collate "C" primary key,
  use text not null check (use in ('unused', 'profile', 'group', 'message', 'discarded')),
  -- Null once it belongs to a group, or is discarded.
  owner_id uuid,
  chat_id text collate "C",
  width integer not null,
  height integer not null,
  uploaded_at bigint not null
);
create index on photos (owner_id);
create index on photos (chat_id);
create index on photos (use) where use in ('unused', 'discarded');

create table presence (
  uid uuid primary key references users,
  online boolean not null default false,
  last_online_at bigint not null
) with (fillfactor = 70);

create table processes (
  id uuid primary key,
  -- The database's clock, the only one that all processes share.
  heartbeat_at timestamptz not null default now()
);

create table connections (
  uid uuid not null references presence on delete cascade,
  process_id uuid not null references processes,
  primary key (uid, process_id)
);
create index on connections (process_id, uid);

create table blocks (
  uid uuid not null references users,
  blocked_id uuid not null references users,
  primary key (uid, blocked_id)
);
create index on blocks (blocked_id, uid);

create table reports (
  id bigint generated always as identity primary key,
  uid uuid not null references users,
  reported_id uuid not null references users,
  message_id uuid,
  reason text not null,
  created_at bigint not null
);
create index on reports (uid);
create index on reports (reported_id);
