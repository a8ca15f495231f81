SET client_encoding = 'UTF8';
SET standard_conforming_strings = on;

CREATE TABLE public.blocks (
    blocker_id uuid NOT NULL,
    blocked_id uuid NOT NULL,
    blocked_name text,
    created_at timestamp with time zone NOT NULL
);

CREATE TABLE public.chat_reads (
    chat_id uuid NOT NULL,
    user_id uuid NOT NULL,
    seq integer NOT NULL
);

CREATE TABLE public.chats (
    id uuid NOT NULL,
    kind text NOT NULL,
    community_id uuid,
    hang_id uuid,
    member_ids uuid[],
    last_seq integer DEFAULT 0 NOT NULL,
    revision integer DEFAULT 0 NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT chats_kind_check CHECK ((kind = ANY (ARRAY['community'::text, 'hang'::text, 'direct'::text]))),
    CONSTRAINT chats_member_ids_check CHECK (((cardinality(member_ids) = 2) AND (member_ids[1] < member_ids[2])))
);

CREATE TABLE public.communities (
    id uuid NOT NULL,
    name text NOT NULL,
    place_type text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    radius_m integer NOT NULL,
    join_policy text NOT NULL,
    created_by uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    deleted_at timestamp with time zone,
    CONSTRAINT communities_join_policy_check CHECK ((join_policy = ANY (ARRAY['open'::text, 'link_or_place'::text]))),
    CONSTRAINT communities_place_type_check CHECK ((place_type = ANY (ARRAY['apartment'::text, 'coworking'::text, 'office'::text, 'gym'::text])))
);

CREATE TABLE public.crew_dismissals (
    owner_id uuid NOT NULL,
    member_id uuid NOT NULL
);

CREATE TABLE public.crew_links (
    owner_id uuid NOT NULL,
    member_id uuid NOT NULL,
    added_at timestamp with time zone NOT NULL
);

CREATE TABLE public.device_tokens (
    token text NOT NULL,
    platform text NOT NULL,
    user_id uuid NOT NULL
);

CREATE TABLE public.hang_participants (
    hang_id uuid NOT NULL,
    user_id uuid NOT NULL,
    state text NOT NULL,
    turn integer NOT NULL,
    note text,
    arrival text,
    asked_at timestamp with time zone,
    invited_at timestamp with time zone,
    updated_at timestamp with time zone NOT NULL,
    CONSTRAINT hang_participants_arrival_check CHECK ((arrival = ANY (ARRAY['on_my_way'::text, 'late'::text, 'here'::text]))),
    CONSTRAINT hang_participants_state_check CHECK ((state = ANY (ARRAY['requested'::text, 'waitlisted'::text, 'invited'::text, 'joined'::text, 'declined'::text, 'left'::text])))
);

CREATE TABLE public.hangs (
    id uuid NOT NULL,
    community_id uuid NOT NULL,
    host_id uuid NOT NULL,
    type text NOT NULL,
    title text NOT NULL,
    note text,
    starts_at timestamp with time zone NOT NULL,
    place_text text,
    cap integer,
    show_nearby boolean NOT NULL,
    status text NOT NULL,
    chat_id uuid,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT hangs_status_check CHECK ((status = ANY (ARRAY['open'::text, 'full'::text, 'closed'::text, 'cancelled'::text, 'expired'::text]))),
    CONSTRAINT hangs_type_check CHECK ((type = ANY (ARRAY['coffee'::text, 'drinks'::text, 'walk'::text, 'game'::text, 'other'::text])))
);

CREATE TABLE public.invite_links (
    id uuid NOT NULL,
    community_id uuid NOT NULL,
    code text NOT NULL,
    created_by uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    expires_at timestamp with time zone,
    max_uses integer,
    uses integer DEFAULT 0 NOT NULL,
    revoked boolean DEFAULT false NOT NULL,
    CONSTRAINT invite_links_check CHECK ((uses <= max_uses))
);

CREATE TABLE public.memberships (
    community_id uuid NOT NULL,
    user_id uuid NOT NULL,
    role text NOT NULL,
    joined_via text NOT NULL,
    status text NOT NULL,
    joined_at timestamp with time zone NOT NULL,
    removed_at timestamp with time zone,
    CONSTRAINT memberships_joined_via_check CHECK ((joined_via = ANY (ARRAY['map'::text, 'link'::text, 'place'::text, 'creator'::text]))),
    CONSTRAINT memberships_role_check CHECK ((role = ANY (ARRAY['member'::text, 'admin'::text]))),
    CONSTRAINT memberships_status_check CHECK ((status = ANY (ARRAY['active'::text, 'removed'::text, 'left'::text])))
);

CREATE TABLE public.messages (
    id uuid NOT NULL,
    chat_id uuid NOT NULL,
    seq integer NOT NULL,
    sender_id uuid NOT NULL,
    client_id uuid NOT NULL,
    text text,
    file_key uuid,
    hidden boolean DEFAULT false NOT NULL,
    created_at timestamp with time zone NOT NULL
);

CREATE TABLE public.migrations (
    name character varying(255) NOT NULL
);

CREATE TABLE public.presences (
    user_id uuid NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    visible_until timestamp with time zone NOT NULL,
    last_connected_at timestamp with time zone
);

CREATE UNLOGGED TABLE public.rate_limits (
    key character varying(255) NOT NULL,
    points integer DEFAULT 0 NOT NULL,
    expire bigint
);

CREATE TABLE public.reports (
    id uuid NOT NULL,
    reporter_id uuid NOT NULL,
    target_user_id uuid NOT NULL,
    message_id uuid,
    message_copy jsonb,
    community_id uuid,
    reason text NOT NULL,
    text text,
    status text NOT NULL,
    mailed_at timestamp with time zone,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT reports_reason_check CHECK ((reason = ANY (ARRAY['spam'::text, 'harassment'::text, 'inappropriate'::text, 'other'::text]))),
    CONSTRAINT reports_status_check CHECK ((status = ANY (ARRAY['open'::text, 'resolved'::text])))
);

CREATE TABLE public.sessions (
    id uuid NOT NULL,
    token_hash text NOT NULL,
    user_id uuid NOT NULL,
    device_token text,
    created_at timestamp with time zone NOT NULL
);

CREATE TABLE public.sign_in_codes (
    email_hash text NOT NULL,
    code_hash text NOT NULL,
    attempts integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);

CREATE TABLE public.social_logins (
    provider text NOT NULL,
    subject text NOT NULL,
    user_id uuid NOT NULL
);

CREATE UNLOGGED TABLE public.socket_io_attachments (
    id bigint NOT NULL,
    created_at timestamp with time zone DEFAULT now(),
    payload bytea
);

CREATE UNLOGGED SEQUENCE public.socket_io_attachments_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;

ALTER SEQUENCE public.socket_io_attachments_id_seq OWNED BY public.socket_io_attachments.id;

CREATE TABLE public.stored_files (
    key uuid NOT NULL,
    uploader_id uuid NOT NULL,
    name text NOT NULL,
    mime text NOT NULL,
    size_bytes integer NOT NULL,
    created_at timestamp with time zone NOT NULL
);

CREATE TABLE public.updates (
    id uuid NOT NULL,
    serial bigint NOT NULL,
    user_id uuid NOT NULL,
    hang_id uuid NOT NULL,
    actor_id uuid,
    kind text NOT NULL,
    change jsonb,
    read boolean DEFAULT false NOT NULL,
    created_at timestamp with time zone NOT NULL
);

CREATE SEQUENCE public.updates_serial_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;

ALTER SEQUENCE public.updates_serial_seq OWNED BY public.updates.serial;

CREATE TABLE public.users (
    id uuid NOT NULL,
    auth_id text NOT NULL,
    email text,
    display_name text,
    search_name text DEFAULT ''::text NOT NULL,
    photo_key uuid,
    bio text,
    notifications_enabled boolean DEFAULT true NOT NULL,
    time_zone text DEFAULT 'UTC'::text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    deleted_at timestamp with time zone
);

ALTER TABLE ONLY public.socket_io_attachments ALTER COLUMN id SET DEFAULT nextval('public.socket_io_attachments_id_seq'::regclass);

ALTER TABLE ONLY public.updates ALTER COLUMN serial SET DEFAULT nextval('public.updates_serial_seq'::regclass);

INSERT INTO public.blocks VALUES
	('2c18143a-82a6-41cf-828a-1eeb66759c94', 'ab767868-9fc3-4e08-9ebb-bfcd0ac66c28', 'Kit Marsh', '2026-12-03 09:30:36+00');

INSERT INTO public.chat_reads VALUES
	('fd7dc264-170d-4bce-85a7-f5f5365bcf1e', '8451f38f-8900-41a0-9fda-804e40efcc26', 0),
	('6c747410-e7ad-4851-9e46-caecf3fab382', '04c99e1e-760f-4582-b8e0-177bdd97c414', 0),
	('4b165f8b-b163-4e8a-ade5-0ce0e5e76285', '2c18143a-82a6-41cf-828a-1eeb66759c94', 0),
	('89b54d9b-d896-4804-b7d6-69416fec5a0f', '71a72592-b631-4230-a13f-0407af9acc46', 0),
	('fd7dc264-170d-4bce-85a7-f5f5365bcf1e', '04c99e1e-760f-4582-b8e0-177bdd97c414', 0),
	('fd7dc264-170d-4bce-85a7-f5f5365bcf1e', '2c18143a-82a6-41cf-828a-1eeb66759c94', 0),
	('fd7dc264-170d-4bce-85a7-f5f5365bcf1e', '04929d96-7680-4b67-9638-708c6188f3f7', 0),
	('fd7dc264-170d-4bce-85a7-f5f5365bcf1e', '8cfbf15f-d738-4987-b287-a41565479e86', 0),
	('fd7dc264-170d-4bce-85a7-f5f5365bcf1e', 'ab767868-9fc3-4e08-9ebb-bfcd0ac66c28', 0),
	('fd7dc264-170d-4bce-85a7-f5f5365bcf1e', '7d823fd3-a646-444e-8444-b6bc581df933', 0),
	('6c747410-e7ad-4851-9e46-caecf3fab382', 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', 0),
	('6c747410-e7ad-4851-9e46-caecf3fab382', '2c18143a-82a6-41cf-828a-1eeb66759c94', 0),
	('6c747410-e7ad-4851-9e46-caecf3fab382', 'ab767868-9fc3-4e08-9ebb-bfcd0ac66c28', 0),
	('4b165f8b-b163-4e8a-ade5-0ce0e5e76285', '7d823fd3-a646-444e-8444-b6bc581df933', 0),
	('f39fd9f0-89ed-41db-b0f7-a0288abac02f', 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', 0),
	('4988b029-e0dc-48d6-94ad-35f06ee338e4', 'ab767868-9fc3-4e08-9ebb-bfcd0ac66c28', 0),
	('10f6735a-b325-4aad-b293-9cdaef14555b', '7d823fd3-a646-444e-8444-b6bc581df933', 0),
	('fd7dc264-170d-4bce-85a7-f5f5365bcf1e', '8bbdfdcb-0d87-4532-8d5a-df30af56463e', 10),
	('6c747410-e7ad-4851-9e46-caecf3fab382', '8bbdfdcb-0d87-4532-8d5a-df30af56463e', 5),
	('fd7dc264-170d-4bce-85a7-f5f5365bcf1e', 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', 6),
	('6c747410-e7ad-4851-9e46-caecf3fab382', '8451f38f-8900-41a0-9fda-804e40efcc26', 6);

INSERT INTO public.chats VALUES
	('4b165f8b-b163-4e8a-ade5-0ce0e5e76285', 'community', '5cd218bb-9813-4010-9104-7926c8a3ff78', NULL, NULL, 0, 0, '2026-11-30 09:00:46+00'),
	('89b54d9b-d896-4804-b7d6-69416fec5a0f', 'community', '41829596-143d-4643-b4e8-ba2099d0672c', NULL, NULL, 0, 0, '2026-11-30 09:00:47+00'),
	('1651eac3-3055-406b-a498-087b38f799aa', 'hang', 'e5c29940-3ae5-4265-923d-dc398c11cf93', '15e54d26-47c4-48ba-8519-d4623414db25', NULL, 2, 0, '2026-11-30 09:18:35+00'),
	('f39fd9f0-89ed-41db-b0f7-a0288abac02f', 'direct', NULL, NULL, '{8451f38f-8900-41a0-9fda-804e40efcc26,ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b}', 3, 0, '2026-11-30 09:20:36+00'),
	('10f6735a-b325-4aad-b293-9cdaef14555b', 'direct', NULL, NULL, '{04c99e1e-760f-4582-b8e0-177bdd97c414,7d823fd3-a646-444e-8444-b6bc581df933}', 0, 0, '2026-11-30 09:26:40+00'),
	('b0ad3b01-f753-4b81-835c-137bfd32c5a9', 'hang', '6f8a7c3c-f7a0-4f02-b7be-f23f87464e2b', '6b8f4b8c-c01b-489c-bbee-8229212b8dcd', NULL, 1, 0, '2026-12-03 09:28:48+00'),
	('4988b029-e0dc-48d6-94ad-35f06ee338e4', 'direct', NULL, NULL, '{2c18143a-82a6-41cf-828a-1eeb66759c94,ab767868-9fc3-4e08-9ebb-bfcd0ac66c28}', 1, 1, '2026-11-30 09:25:39+00'),
	('6c747410-e7ad-4851-9e46-caecf3fab382', 'community', 'e5c29940-3ae5-4265-923d-dc398c11cf93', NULL, NULL, 6, 2, '2026-11-30 09:00:45+00'),
	('1e9dea63-70cb-43f8-855b-910f37d4395f', 'hang', '6f8a7c3c-f7a0-4f02-b7be-f23f87464e2b', '16cde4cd-0c26-44b1-868b-39e9c46c600d', NULL, 2, 1, '2026-11-30 09:16:28+00'),
	('a581705e-222a-4588-96f6-8c7cdfe7d23a', 'direct', NULL, NULL, '{6d6dbb62-f216-4fae-9b51-99b91db86840,8451f38f-8900-41a0-9fda-804e40efcc26}', 2, 1, '2026-11-30 09:23:38+00'),
	('fd7dc264-170d-4bce-85a7-f5f5365bcf1e', 'community', '6f8a7c3c-f7a0-4f02-b7be-f23f87464e2b', NULL, NULL, 12, 4, '2026-11-30 09:00:44+00');

INSERT INTO public.communities VALUES
	('6f8a7c3c-f7a0-4f02-b7be-f23f87464e2b', 'Maple Court', 'apartment', 40.6782, -73.9442, 150, 'link_or_place', '8451f38f-8900-41a0-9fda-804e40efcc26', '2026-11-30 09:00:44+00', NULL),
	('e5c29940-3ae5-4265-923d-dc398c11cf93', 'Ironworks Gym', 'gym', 40.68539457284734, -73.9442, 300, 'open', '04c99e1e-760f-4582-b8e0-177bdd97c414', '2026-11-30 09:00:45+00', NULL),
	('5cd218bb-9813-4010-9104-7926c8a3ff78', 'Harbour Office', 'office', 40.691689824088776, -73.9442, 150, 'link_or_place', '2c18143a-82a6-41cf-828a-1eeb66759c94', '2026-11-30 09:00:46+00', NULL),
	('41829596-143d-4643-b4e8-ba2099d0672c', 'The Loft', 'coworking', 40.700683040147965, -73.9442, 150, 'open', '71a72592-b631-4230-a13f-0407af9acc46', '2026-11-30 09:00:47+00', NULL),
	('5da7afe1-2b40-4886-a063-bcfb6cc6c64c', 'Old Mill', 'apartment', 40.705179648177555, -73.9442, 150, 'open', '04929d96-7680-4b67-9638-708c6188f3f7', '2026-11-30 09:00:48+00', '2026-11-30 09:01:49+00');

INSERT INTO public.crew_dismissals VALUES
	('8451f38f-8900-41a0-9fda-804e40efcc26', '2c18143a-82a6-41cf-828a-1eeb66759c94');

INSERT INTO public.crew_links VALUES
	('8451f38f-8900-41a0-9fda-804e40efcc26', 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', '2026-12-03 09:30:25+00'),
	('8451f38f-8900-41a0-9fda-804e40efcc26', '04c99e1e-760f-4582-b8e0-177bdd97c414', '2026-12-03 09:30:26+00'),
	('ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', '8451f38f-8900-41a0-9fda-804e40efcc26', '2026-12-03 09:30:28+00');

INSERT INTO public.device_tokens VALUES
	('device-of-ana', 'ios', '8451f38f-8900-41a0-9fda-804e40efcc26'),
	('device-of-ben', 'android', 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b');

INSERT INTO public.hang_participants VALUES
	('16cde4cd-0c26-44b1-868b-39e9c46c600d', '8451f38f-8900-41a0-9fda-804e40efcc26', 'joined', 1, NULL, NULL, NULL, NULL, '2026-11-30 09:16:18+00'),
	('16cde4cd-0c26-44b1-868b-39e9c46c600d', 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', 'joined', 3, NULL, NULL, '2026-11-30 09:16:19+00', NULL, '2026-11-30 09:16:20+00'),
	('16cde4cd-0c26-44b1-868b-39e9c46c600d', '2c18143a-82a6-41cf-828a-1eeb66759c94', 'joined', 5, NULL, NULL, '2026-11-30 09:16:21+00', NULL, '2026-11-30 09:16:22+00'),
	('16cde4cd-0c26-44b1-868b-39e9c46c600d', '7d823fd3-a646-444e-8444-b6bc581df933', 'joined', 7, NULL, NULL, '2026-11-30 09:16:23+00', NULL, '2026-11-30 09:16:24+00'),
	('16cde4cd-0c26-44b1-868b-39e9c46c600d', '04929d96-7680-4b67-9638-708c6188f3f7', 'requested', 10, NULL, NULL, '2026-11-30 09:16:27+00', NULL, '2026-11-30 09:16:27+00'),
	('15e54d26-47c4-48ba-8519-d4623414db25', 'ab767868-9fc3-4e08-9ebb-bfcd0ac66c28', 'joined', 1, NULL, NULL, NULL, NULL, '2026-11-30 09:18:30+00'),
	('15e54d26-47c4-48ba-8519-d4623414db25', 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', 'joined', 3, NULL, NULL, '2026-11-30 09:18:31+00', NULL, '2026-11-30 09:18:32+00'),
	('32d967c2-ee99-4d1d-bdc0-afd9498c8c66', '2c18143a-82a6-41cf-828a-1eeb66759c94', 'joined', 1, NULL, 'here', NULL, NULL, '2026-12-03 09:31:40+00'),
	('32d967c2-ee99-4d1d-bdc0-afd9498c8c66', '8451f38f-8900-41a0-9fda-804e40efcc26', 'joined', 3, NULL, 'on_my_way', '2026-12-03 09:31:41+00', NULL, '2026-12-03 09:31:42+00'),
	('32d967c2-ee99-4d1d-bdc0-afd9498c8c66', 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', 'joined', 5, NULL, 'late', '2026-12-03 09:31:43+00', NULL, '2026-12-03 09:31:44+00'),
	('6b8f4b8c-c01b-489c-bbee-8229212b8dcd', '8451f38f-8900-41a0-9fda-804e40efcc26', 'joined', 1, NULL, NULL, NULL, NULL, '2026-12-03 09:28:43+00'),
	('6b8f4b8c-c01b-489c-bbee-8229212b8dcd', 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', 'joined', 3, NULL, NULL, '2026-12-03 09:28:44+00', NULL, '2026-12-03 09:28:45+00'),
	('6b8f4b8c-c01b-489c-bbee-8229212b8dcd', '71a72592-b631-4230-a13f-0407af9acc46', 'joined', 5, NULL, NULL, '2026-12-03 09:28:46+00', NULL, '2026-12-03 09:28:47+00'),
	('6b8f4b8c-c01b-489c-bbee-8229212b8dcd', '04c99e1e-760f-4582-b8e0-177bdd97c414', 'requested', 6, 'I can bring glasses', NULL, '2026-12-03 09:29:49+00', NULL, '2026-12-03 09:29:49+00'),
	('6b8f4b8c-c01b-489c-bbee-8229212b8dcd', 'ab767868-9fc3-4e08-9ebb-bfcd0ac66c28', 'declined', 8, NULL, NULL, '2026-12-03 09:29:50+00', NULL, '2026-12-03 09:29:51+00'),
	('6b8f4b8c-c01b-489c-bbee-8229212b8dcd', '2c18143a-82a6-41cf-828a-1eeb66759c94', 'invited', 9, NULL, NULL, NULL, '2026-12-03 09:29:52+00', '2026-12-03 09:29:52+00'),
	('6b8f4b8c-c01b-489c-bbee-8229212b8dcd', '7d823fd3-a646-444e-8444-b6bc581df933', 'left', 14, NULL, NULL, NULL, '2026-12-03 09:29:52+00', '2026-12-03 09:29:54+00'),
	('6b8f4b8c-c01b-489c-bbee-8229212b8dcd', '8bbdfdcb-0d87-4532-8d5a-df30af56463e', 'joined', 13, NULL, NULL, NULL, '2026-12-03 09:29:52+00', '2026-12-03 09:29:53+00'),
	('6b8f4b8c-c01b-489c-bbee-8229212b8dcd', '04929d96-7680-4b67-9638-708c6188f3f7', 'left', 15, NULL, NULL, NULL, '2026-12-03 09:29:52+00', '2026-12-03 09:29:55+00'),
	('08f87363-f117-47b8-ba40-774e6226cd7d', 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', 'joined', 1, NULL, NULL, NULL, NULL, '2026-12-03 09:29:57+00'),
	('08f87363-f117-47b8-ba40-774e6226cd7d', '8451f38f-8900-41a0-9fda-804e40efcc26', 'joined', 3, NULL, NULL, '2026-12-03 09:29:58+00', NULL, '2026-12-03 09:29:59+00'),
	('08f87363-f117-47b8-ba40-774e6226cd7d', '8bbdfdcb-0d87-4532-8d5a-df30af56463e', 'waitlisted', 9, NULL, NULL, '2026-12-03 09:30:04+00', NULL, '2026-12-03 09:30:05+00'),
	('08f87363-f117-47b8-ba40-774e6226cd7d', '04c99e1e-760f-4582-b8e0-177bdd97c414', 'waitlisted', 11, NULL, NULL, '2026-12-03 09:30:06+00', NULL, '2026-12-03 09:30:07+00'),
	('08f87363-f117-47b8-ba40-774e6226cd7d', '2c18143a-82a6-41cf-828a-1eeb66759c94', 'left', 12, NULL, NULL, '2026-12-03 09:30:00+00', NULL, '2026-12-03 09:30:08+00'),
	('08f87363-f117-47b8-ba40-774e6226cd7d', '7d823fd3-a646-444e-8444-b6bc581df933', 'joined', 13, NULL, NULL, '2026-12-03 09:30:02+00', NULL, '2026-12-03 09:30:08+00'),
	('0c02f996-b8c9-4faa-b8be-95cdbfe59355', '04c99e1e-760f-4582-b8e0-177bdd97c414', 'joined', 1, NULL, NULL, NULL, NULL, '2026-12-03 09:30:09+00'),
	('0c02f996-b8c9-4faa-b8be-95cdbfe59355', '8451f38f-8900-41a0-9fda-804e40efcc26', 'joined', 3, NULL, NULL, '2026-12-03 09:30:10+00', NULL, '2026-12-03 09:30:11+00'),
	('0c02f996-b8c9-4faa-b8be-95cdbfe59355', 'ab767868-9fc3-4e08-9ebb-bfcd0ac66c28', 'declined', 6, NULL, NULL, '2026-12-03 09:30:12+00', NULL, '2026-12-03 09:30:14+00'),
	('0c02f996-b8c9-4faa-b8be-95cdbfe59355', '8bbdfdcb-0d87-4532-8d5a-df30af56463e', 'left', 7, NULL, NULL, '2026-12-03 09:30:15+00', NULL, '2026-12-03 09:30:16+00'),
	('80de3dc7-3457-4249-9881-7465010dcc3c', '2c18143a-82a6-41cf-828a-1eeb66759c94', 'joined', 1, NULL, NULL, NULL, NULL, '2026-12-03 09:30:17+00'),
	('80de3dc7-3457-4249-9881-7465010dcc3c', '7d823fd3-a646-444e-8444-b6bc581df933', 'joined', 3, NULL, NULL, '2026-12-03 09:30:18+00', NULL, '2026-12-03 09:30:19+00'),
	('3edd091b-0efb-4395-8223-368296d3f664', 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', 'joined', 3, NULL, NULL, '2026-12-03 09:30:22+00', NULL, '2026-12-03 09:30:23+00'),
	('8de802f2-4e7f-46a0-bdec-c63dbf3c943d', '71a72592-b631-4230-a13f-0407af9acc46', 'joined', 1, NULL, NULL, NULL, NULL, '2026-12-03 09:30:24+00'),
	('15e54d26-47c4-48ba-8519-d4623414db25', '2c18143a-82a6-41cf-828a-1eeb66759c94', 'left', 6, NULL, NULL, '2026-11-30 09:18:33+00', NULL, '2026-12-03 09:30:36+00'),
	('16cde4cd-0c26-44b1-868b-39e9c46c600d', '6d6dbb62-f216-4fae-9b51-99b91db86840', 'joined', 9, NULL, NULL, '2026-11-30 09:16:25+00', NULL, '2026-11-30 09:16:26+00'),
	('3edd091b-0efb-4395-8223-368296d3f664', '6d6dbb62-f216-4fae-9b51-99b91db86840', 'joined', 1, NULL, NULL, NULL, NULL, '2026-12-03 09:30:21+00');

INSERT INTO public.hangs VALUES
	('16cde4cd-0c26-44b1-868b-39e9c46c600d', '6f8a7c3c-f7a0-4f02-b7be-f23f87464e2b', '8451f38f-8900-41a0-9fda-804e40efcc26', 'coffee', 'Coffee on the steps', NULL, '2026-11-30 12:20:00+00', 'Front steps', NULL, true, 'expired', '1e9dea63-70cb-43f8-855b-910f37d4395f', '2026-11-30 09:16:18+00'),
	('15e54d26-47c4-48ba-8519-d4623414db25', 'e5c29940-3ae5-4265-923d-dc398c11cf93', 'ab767868-9fc3-4e08-9ebb-bfcd0ac66c28', 'walk', 'Cool-down walk', NULL, '2026-11-30 13:20:00+00', NULL, NULL, true, 'expired', '1651eac3-3055-406b-a498-087b38f799aa', '2026-11-30 09:18:30+00'),
	('6b8f4b8c-c01b-489c-bbee-8229212b8dcd', '6f8a7c3c-f7a0-4f02-b7be-f23f87464e2b', '8451f38f-8900-41a0-9fda-804e40efcc26', 'drinks', 'Drinks on the roof', 'Bring a jumper', '2026-12-04 23:00:00+00', 'The roof', 8, true, 'open', 'b0ad3b01-f753-4b81-835c-137bfd32c5a9', '2026-12-03 09:28:43+00'),
	('08f87363-f117-47b8-ba40-774e6226cd7d', '6f8a7c3c-f7a0-4f02-b7be-f23f87464e2b', 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', 'game', 'Board games', NULL, '2026-12-05 09:30:00+00', NULL, 3, false, 'full', NULL, '2026-12-03 09:29:57+00'),
	('0c02f996-b8c9-4faa-b8be-95cdbfe59355', 'e5c29940-3ae5-4265-923d-dc398c11cf93', '04c99e1e-760f-4582-b8e0-177bdd97c414', 'walk', 'Walk round the park', NULL, '2026-12-06 09:35:00+00', NULL, NULL, true, 'closed', NULL, '2026-12-03 09:30:09+00'),
	('80de3dc7-3457-4249-9881-7465010dcc3c', '5cd218bb-9813-4010-9104-7926c8a3ff78', '2c18143a-82a6-41cf-828a-1eeb66759c94', 'other', 'Plant swap', NULL, '2026-12-07 09:35:00+00', NULL, NULL, true, 'cancelled', NULL, '2026-12-03 09:30:17+00'),
	('8de802f2-4e7f-46a0-bdec-c63dbf3c943d', '41829596-143d-4643-b4e8-ba2099d0672c', '71a72592-b631-4230-a13f-0407af9acc46', 'coffee', 'Coffee at the Loft', NULL, '2026-12-03 14:35:00+00', NULL, NULL, true, 'open', NULL, '2026-12-03 09:30:24+00'),
	('3edd091b-0efb-4395-8223-368296d3f664', 'e5c29940-3ae5-4265-923d-dc398c11cf93', '6d6dbb62-f216-4fae-9b51-99b91db86840', 'game', 'Table tennis', NULL, '2026-12-05 09:35:00+00', NULL, NULL, true, 'cancelled', NULL, '2026-12-03 09:30:21+00'),
	('32d967c2-ee99-4d1d-bdc0-afd9498c8c66', 'e5c29940-3ae5-4265-923d-dc398c11cf93', '2c18143a-82a6-41cf-828a-1eeb66759c94', 'coffee', 'Coffee after class', NULL, '2026-12-03 10:05:00+00', NULL, NULL, true, 'open', NULL, '2026-12-03 09:31:40+00');

INSERT INTO public.invite_links VALUES
	('763eef67-5803-4eb6-a66c-d0296917396a', '6f8a7c3c-f7a0-4f02-b7be-f23f87464e2b', '3QB885EJCF', '8451f38f-8900-41a0-9fda-804e40efcc26', '2026-11-30 09:01:52+00', '2026-12-01 09:01:51+00', NULL, 0, false),
	('f68058fe-b729-4141-8a40-1d4a882314cb', '6f8a7c3c-f7a0-4f02-b7be-f23f87464e2b', 'KCAUX7YB4U', '8451f38f-8900-41a0-9fda-804e40efcc26', '2026-11-30 09:01:53+00', NULL, NULL, 0, true),
	('b9fbd89e-abcf-46eb-b7ab-e8b8aae693cd', '6f8a7c3c-f7a0-4f02-b7be-f23f87464e2b', '5GR5R2GRGT', '8451f38f-8900-41a0-9fda-804e40efcc26', '2026-11-30 09:01:51+00', NULL, 1, 1, false),
	('e63f70bb-93c0-4c5d-9638-a920eaf31b66', '5cd218bb-9813-4010-9104-7926c8a3ff78', 'BZ25YQBUHD', '2c18143a-82a6-41cf-828a-1eeb66759c94', '2026-11-30 09:02:08+00', '2026-12-30 09:02:07+00', 10, 1, false),
	('cf6ca9d7-c032-49ca-9456-526b5dea458c', '6f8a7c3c-f7a0-4f02-b7be-f23f87464e2b', 'XZUQ8HNACB', '8451f38f-8900-41a0-9fda-804e40efcc26', '2026-11-30 09:01:50+00', NULL, NULL, 7, false);

INSERT INTO public.memberships VALUES
	('6f8a7c3c-f7a0-4f02-b7be-f23f87464e2b', '8451f38f-8900-41a0-9fda-804e40efcc26', 'admin', 'creator', 'active', '2026-11-30 09:00:44+00', NULL),
	('e5c29940-3ae5-4265-923d-dc398c11cf93', '04c99e1e-760f-4582-b8e0-177bdd97c414', 'admin', 'creator', 'active', '2026-11-30 09:00:45+00', NULL),
	('5cd218bb-9813-4010-9104-7926c8a3ff78', '2c18143a-82a6-41cf-828a-1eeb66759c94', 'admin', 'creator', 'active', '2026-11-30 09:00:46+00', NULL),
	('41829596-143d-4643-b4e8-ba2099d0672c', '71a72592-b631-4230-a13f-0407af9acc46', 'admin', 'creator', 'active', '2026-11-30 09:00:47+00', NULL),
	('5da7afe1-2b40-4886-a063-bcfb6cc6c64c', '04929d96-7680-4b67-9638-708c6188f3f7', 'member', 'creator', 'left', '2026-11-30 09:00:48+00', NULL),
	('6f8a7c3c-f7a0-4f02-b7be-f23f87464e2b', 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', 'member', 'link', 'active', '2026-11-30 09:01:55+00', NULL),
	('6f8a7c3c-f7a0-4f02-b7be-f23f87464e2b', '2c18143a-82a6-41cf-828a-1eeb66759c94', 'member', 'link', 'active', '2026-11-30 09:01:57+00', NULL),
	('6f8a7c3c-f7a0-4f02-b7be-f23f87464e2b', 'ab767868-9fc3-4e08-9ebb-bfcd0ac66c28', 'member', 'link', 'active', '2026-11-30 09:02:01+00', NULL),
	('6f8a7c3c-f7a0-4f02-b7be-f23f87464e2b', '7d823fd3-a646-444e-8444-b6bc581df933', 'member', 'place', 'active', '2026-11-30 09:02:02+00', NULL),
	('e5c29940-3ae5-4265-923d-dc398c11cf93', '8451f38f-8900-41a0-9fda-804e40efcc26', 'member', 'map', 'active', '2026-11-30 09:02:03+00', NULL),
	('e5c29940-3ae5-4265-923d-dc398c11cf93', 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', 'member', 'map', 'active', '2026-11-30 09:02:04+00', NULL),
	('e5c29940-3ae5-4265-923d-dc398c11cf93', '2c18143a-82a6-41cf-828a-1eeb66759c94', 'member', 'map', 'active', '2026-11-30 09:02:05+00', NULL),
	('e5c29940-3ae5-4265-923d-dc398c11cf93', 'ab767868-9fc3-4e08-9ebb-bfcd0ac66c28', 'member', 'map', 'active', '2026-11-30 09:02:07+00', NULL),
	('5cd218bb-9813-4010-9104-7926c8a3ff78', '7d823fd3-a646-444e-8444-b6bc581df933', 'member', 'link', 'active', '2026-11-30 09:02:09+00', NULL),
	('6f8a7c3c-f7a0-4f02-b7be-f23f87464e2b', '04c99e1e-760f-4582-b8e0-177bdd97c414', 'admin', 'link', 'active', '2026-11-30 09:01:56+00', NULL),
	('6f8a7c3c-f7a0-4f02-b7be-f23f87464e2b', '8bbdfdcb-0d87-4532-8d5a-df30af56463e', 'member', 'link', 'active', '2026-12-03 09:26:41+00', NULL),
	('e5c29940-3ae5-4265-923d-dc398c11cf93', '8bbdfdcb-0d87-4532-8d5a-df30af56463e', 'member', 'map', 'active', '2026-12-03 09:26:42+00', NULL),
	('6f8a7c3c-f7a0-4f02-b7be-f23f87464e2b', '04929d96-7680-4b67-9638-708c6188f3f7', 'member', 'link', 'left', '2026-11-30 09:01:58+00', NULL),
	('6f8a7c3c-f7a0-4f02-b7be-f23f87464e2b', '8cfbf15f-d738-4987-b287-a41565479e86', 'member', 'link', 'removed', '2026-11-30 09:01:59+00', '2026-12-03 09:30:38+00');

INSERT INTO public.messages VALUES
	('52513a70-5e05-4170-8248-37aa8032fa18', 'fd7dc264-170d-4bce-85a7-f5f5365bcf1e', 1, '8451f38f-8900-41a0-9fda-804e40efcc26', '88aa2871-94fe-44d7-bcea-38250d4c287d', 'Welcome to Maple Court 👋', NULL, false, '2026-11-30 09:03:10+00'),
	('cbbd628e-882b-49fc-b634-9fb39c91e68e', 'fd7dc264-170d-4bce-85a7-f5f5365bcf1e', 2, '8451f38f-8900-41a0-9fda-804e40efcc26', 'cc04e1d5-d91f-469e-be0b-599d2eed0a1c', NULL, 'a36c6c4c-fb08-4fc8-8789-6bd22b08dc19', false, '2026-11-30 09:04:11+00'),
	('4303d97a-a8c3-4588-b2f1-b2295b1e6136', 'fd7dc264-170d-4bce-85a7-f5f5365bcf1e', 3, 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', '44cad22e-2bda-49ab-8df9-5ea9a4501715', 'Bins go out on Tuesday.
Recycling is on Friday.', NULL, false, '2026-11-30 09:05:11+00'),
	('6f227e40-999c-4e80-9185-56c3f79fe464', 'fd7dc264-170d-4bce-85a7-f5f5365bcf1e', 4, '04c99e1e-760f-4582-b8e0-177bdd97c414', '570ff884-63b2-4001-a53f-63ea092f4528', NULL, 'c984beb4-8eeb-4500-8bdf-88aa97614b59', false, '2026-11-30 09:06:12+00'),
	('3c4b1568-fcd4-47c6-a112-ed82a0516896', 'fd7dc264-170d-4bce-85a7-f5f5365bcf1e', 5, '04929d96-7680-4b67-9638-708c6188f3f7', '94ba315b-0e3f-4aaa-b689-b0c6cc1fcafc', 'I''m moving out next week; C:\boxes everywhere', NULL, false, '2026-11-30 09:07:12+00'),
	('2be9cfd3-b049-4bfb-95a7-d05be7c981a9', 'fd7dc264-170d-4bce-85a7-f5f5365bcf1e', 6, '6d6dbb62-f216-4fae-9b51-99b91db86840', '46e7b424-89ee-4b04-8cf5-6e9d063c3d66', 'Has anyone seen a parcel?', NULL, false, '2026-11-30 09:08:12+00'),
	('0b8db318-0d8a-44c2-9b84-2e566737f166', 'fd7dc264-170d-4bce-85a7-f5f5365bcf1e', 7, '6d6dbb62-f216-4fae-9b51-99b91db86840', '611e01c9-d0fb-4789-8605-c6bc17701016', NULL, '15e649cc-b7d6-47ae-9e09-87d348aa0e03', false, '2026-11-30 09:09:13+00'),
	('95a28595-1b26-455a-a76a-7945f80bc7a0', 'fd7dc264-170d-4bce-85a7-f5f5365bcf1e', 10, 'ab767868-9fc3-4e08-9ebb-bfcd0ac66c28', 'b9f92de9-bb67-4aae-9b1a-3bbe57ea4bfc', 'Whoever parks there is a fool', NULL, false, '2026-11-30 09:12:14+00'),
	('0822fb70-30bd-40c7-885b-b9339b4d759a', '6c747410-e7ad-4851-9e46-caecf3fab382', 1, '04c99e1e-760f-4582-b8e0-177bdd97c414', '42890e49-1069-4aff-a8c6-45c9af9a8439', 'The squat rack is fixed', NULL, false, '2026-11-30 09:13:14+00'),
	('d7991afd-de80-446d-aaae-cbc92d54b6a8', '6c747410-e7ad-4851-9e46-caecf3fab382', 2, '04c99e1e-760f-4582-b8e0-177bdd97c414', 'a1e4391c-edb9-4550-81de-9eeb57e1945a', NULL, '8de26b20-0261-4d81-b194-a38f07b5fa2c', false, '2026-11-30 09:14:15+00'),
	('9523a715-8af9-428d-8b77-11298df2892a', '6c747410-e7ad-4851-9e46-caecf3fab382', 3, '2c18143a-82a6-41cf-828a-1eeb66759c94', '44ecf02f-0e29-45f8-9834-4fbefcda3d70', NULL, 'b1f10829-800d-48a1-b4ee-be8a72e0fd4d', false, '2026-11-30 09:15:16+00'),
	('221a7cf3-b0a7-418d-b8be-313b485a070c', '6c747410-e7ad-4851-9e46-caecf3fab382', 4, 'ab767868-9fc3-4e08-9ebb-bfcd0ac66c28', 'c5a173b9-a604-4069-9b05-ed02f1ca7d3c', 'Who took my towel?', NULL, false, '2026-11-30 09:16:16+00'),
	('d1282433-fbee-4c44-81a0-a03fcef7a0fe', '6c747410-e7ad-4851-9e46-caecf3fab382', 5, 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', '08b554ed-ade7-4add-8fcd-b3d21ae8fab5', 'Sign this first', '7ae7c4ae-b423-4c1f-8f8f-df72494e62c9', false, '2026-11-30 09:16:17+00'),
	('00840725-22b8-4e77-8a6d-648fe5c4d0ed', '1e9dea63-70cb-43f8-855b-910f37d4395f', 1, '6d6dbb62-f216-4fae-9b51-99b91db86840', 'cb4a6963-788c-4666-b6d1-aecee09eb0d4', 'I will bring milk', NULL, false, '2026-11-30 09:17:28+00'),
	('c0ef21c5-a390-48a0-b53b-df7f7f12f756', '1e9dea63-70cb-43f8-855b-910f37d4395f', 2, 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', '8803abc8-37d4-4b38-8b1a-6b17a18a3b5e', NULL, '5383eeff-91af-4fd4-87f8-a3da31b55139', false, '2026-11-30 09:18:29+00'),
	('4c39ba3e-787e-43f6-b0ec-d97678a2d596', '1651eac3-3055-406b-a498-087b38f799aa', 1, 'ab767868-9fc3-4e08-9ebb-bfcd0ac66c28', 'd8d0f717-28b6-4c0d-837d-a3f7349361e8', 'Meet at the door', NULL, false, '2026-11-30 09:19:35+00'),
	('db8a46d5-ac64-4878-98b3-40e1f4679668', '1651eac3-3055-406b-a498-087b38f799aa', 2, 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', 'af6d7fa4-9441-47aa-a89c-50102eca35d8', 'On my way', NULL, false, '2026-11-30 09:20:35+00'),
	('02b1537d-d379-4fcf-bd3f-d5c1de951793', 'f39fd9f0-89ed-41db-b0f7-a0288abac02f', 1, 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', 'e7b5e366-f0b6-4a62-b991-34e62b075dc5', 'Can I borrow your ladder?', NULL, false, '2026-11-30 09:21:36+00'),
	('ac4b9475-2fd7-4ca8-ae43-f5dc090cdabc', 'f39fd9f0-89ed-41db-b0f7-a0288abac02f', 2, '8451f38f-8900-41a0-9fda-804e40efcc26', '608b6fb9-a5bc-4425-ab71-18520f8fa181', 'Of course', NULL, false, '2026-11-30 09:22:36+00'),
	('6d3bab5c-0a19-4af9-b477-c68f9e4d93fd', 'f39fd9f0-89ed-41db-b0f7-a0288abac02f', 3, 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', '6da48951-aac6-4caf-9838-484c39df3ca5', NULL, '32222fbe-cc5e-42bb-93c1-35473194e45d', false, '2026-11-30 09:23:37+00'),
	('f448317e-404a-4c7d-82c7-c2c04925b574', 'a581705e-222a-4588-96f6-8c7cdfe7d23a', 1, '6d6dbb62-f216-4fae-9b51-99b91db86840', '99bad6bb-a75a-454d-a24e-4d2e9c5602f4', 'Thanks for the coffee', NULL, false, '2026-11-30 09:24:38+00'),
	('c1ab48ed-6023-44b2-82b4-d6e86c172354', 'a581705e-222a-4588-96f6-8c7cdfe7d23a', 2, '8451f38f-8900-41a0-9fda-804e40efcc26', '91d27e69-cb9c-4cd0-b4f2-eb85d5efa2c3', 'Any time', NULL, false, '2026-11-30 09:25:38+00'),
	('5875c661-d13b-4f40-bb77-ceec2e13854b', '4988b029-e0dc-48d6-94ad-35f06ee338e4', 1, 'ab767868-9fc3-4e08-9ebb-bfcd0ac66c28', '9d5db5be-944f-446a-8f56-540db94feb2e', 'Answer me', NULL, false, '2026-11-30 09:26:39+00'),
	('56c5e9dc-00d2-47a6-925f-21aef43dbe73', 'fd7dc264-170d-4bce-85a7-f5f5365bcf1e', 11, '8bbdfdcb-0d87-4532-8d5a-df30af56463e', '199126ad-a916-4f48-a44f-d55f26c0f7f1', 'Hello, I just moved in', NULL, false, '2026-12-03 09:27:42+00'),
	('648869e0-c0a8-4610-ac29-60d532c39773', '6c747410-e7ad-4851-9e46-caecf3fab382', 6, '8bbdfdcb-0d87-4532-8d5a-df30af56463e', '296a858c-8b1c-4d8d-b614-292d4a64a016', 'Is there a class on Sunday?', NULL, false, '2026-12-03 09:28:42+00'),
	('72f63a5c-b7e9-4eae-9f85-1b4ffa9ecc16', 'b0ad3b01-f753-4b81-835c-137bfd32c5a9', 1, '71a72592-b631-4230-a13f-0407af9acc46', 'd5156b41-16e3-4a6d-84bb-412e08364498', 'Which door do I ring?', NULL, false, '2026-12-03 09:29:48+00'),
	('7f52530b-f99b-48f1-bbd3-0887c2223194', 'fd7dc264-170d-4bce-85a7-f5f5365bcf1e', 8, '8cfbf15f-d738-4987-b287-a41565479e86', 'a7dab5ce-57d9-4159-b5da-842525417144', 'Cheap watches at example.com', NULL, true, '2026-11-30 09:10:13+00'),
	('76b1305c-d938-48c9-a64e-2ae8734dff7b', 'fd7dc264-170d-4bce-85a7-f5f5365bcf1e', 9, '8cfbf15f-d738-4987-b287-a41565479e86', '0495fcc9-de50-418d-86f8-6fb80607baab', NULL, 'd591b260-3ac8-4c10-8dd0-4897abd035ea', true, '2026-11-30 09:11:14+00'),
	('26d53b0f-9ddd-43c7-9c53-113801249bce', 'fd7dc264-170d-4bce-85a7-f5f5365bcf1e', 12, '8451f38f-8900-41a0-9fda-804e40efcc26', '4bacddd8-c8a8-40de-9925-99fb84a6f86a', 'The lift is serviced on Monday', NULL, false, '2026-12-03 09:31:39+00');

INSERT INTO public.migrations VALUES
	('001-people'),
	('002-communities'),
	('003-hangs'),
	('004-chats'),
	('005-relations'),
	('006-shared-state');

INSERT INTO public.presences VALUES
	('04c99e1e-760f-4582-b8e0-177bdd97c414', 40.678, -73.944, '2026-12-03 10:31:55+00', '2026-12-03 09:31:55+00');

INSERT INTO public.rate_limits VALUES
	('updateEmails:8451f38f-8900-41a0-9fda-804e40efcc26:6b8f4b8c-c01b-489c-bbee-8229212b8dcd:asked', 4, 1799380940406),
	('updateEmails:2c18143a-82a6-41cf-828a-1eeb66759c94:16cde4cd-0c26-44b1-868b-39e9c46c600d:approved', 1, 1799380939768),
	('codesPerEmail:5ed34a62f2473ba6c24fcdd85f944b1bfc92ddd13acc6854735c4f9cb5f67493', 1, 1799381238263),
	('codesPerEmailDaily:5ed34a62f2473ba6c24fcdd85f944b1bfc92ddd13acc6854735c4f9cb5f67493', 1, 1799466738263),
	('codesPerEmail:3a3b9020477021cb648edabaada02468b24b3c95e6283bcc7c0be23f0e68af9c', 1, 1799381238341),
	('codesPerEmailDaily:3a3b9020477021cb648edabaada02468b24b3c95e6283bcc7c0be23f0e68af9c', 1, 1799466738341),
	('messages:ab767868-9fc3-4e08-9ebb-bfcd0ac66c28', 4, 1799380399492),
	('codesPerEmail:a7acd942d93085535a29fd1018d0b9bcec694ce54a76ca2fe2826d792a6386eb', 1, 1799381238372),
	('codesPerEmailDaily:a7acd942d93085535a29fd1018d0b9bcec694ce54a76ca2fe2826d792a6386eb', 1, 1799466738378),
	('asks:6d6dbb62-f216-4fae-9b51-99b91db86840', 1, 1799383939808),
	('codesPerEmail:f7bf631add103bf8831e2510663624c7b6b3c293b0bd3e7701bd075036e062a6', 1, 1799381238403),
	('codesPerEmailDaily:f7bf631add103bf8831e2510663624c7b6b3c293b0bd3e7701bd075036e062a6', 1, 1799466738403),
	('updateEmails:6d6dbb62-f216-4fae-9b51-99b91db86840:16cde4cd-0c26-44b1-868b-39e9c46c600d:approved', 1, 1799380939831),
	('codesPerEmail:6be3a839dced5def1fca0d68ea0a96a56d7cb0dc335b84520c3b62bc670469e3', 1, 1799381238445),
	('codesPerEmailDaily:6be3a839dced5def1fca0d68ea0a96a56d7cb0dc335b84520c3b62bc670469e3', 1, 1799466738446),
	('asks:04929d96-7680-4b67-9638-708c6188f3f7', 1, 1799383939834),
	('codesPerEmail:fc8fabfd32a79e4f5e20c80070b16d1bc1b7c6dde000bb299f57a46d703a1cf8', 1, 1799381238464),
	('codesPerEmailDaily:fc8fabfd32a79e4f5e20c80070b16d1bc1b7c6dde000bb299f57a46d703a1cf8', 1, 1799466738465),
	('updateEmails:8451f38f-8900-41a0-9fda-804e40efcc26:16cde4cd-0c26-44b1-868b-39e9c46c600d:asked', 5, 1799380939681),
	('codesPerEmail:a8cc19d5e4123e031f8155e3cba08546599b02db65d4a0f3e0db4a02c314df61', 1, 1799381238490),
	('codesPerEmailDaily:a8cc19d5e4123e031f8155e3cba08546599b02db65d4a0f3e0db4a02c314df61', 1, 1799466738491),
	('updateEmails:ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b:16cde4cd-0c26-44b1-868b-39e9c46c600d:chat_opened', 1, 1799380939866),
	('codesPerEmail:171e7c68547be02f8e4d5dd64ac79ff775696483d603704341f675b7f83a27cf', 2, 1799381238136),
	('codesPerEmailDaily:171e7c68547be02f8e4d5dd64ac79ff775696483d603704341f675b7f83a27cf', 2, 1799466738137),
	('codesPerEmail:46e86b9edadea9d6e79739db16a0a2608c5f466bf83b28ee5860c8715e9282aa', 2, 1799381238230),
	('codesPerEmailDaily:46e86b9edadea9d6e79739db16a0a2608c5f466bf83b28ee5860c8715e9282aa', 2, 1799466738230),
	('communities:8451f38f-8900-41a0-9fda-804e40efcc26', 1, 1799383938756),
	('communities:04c99e1e-760f-4582-b8e0-177bdd97c414', 1, 1799383938784),
	('communities:2c18143a-82a6-41cf-828a-1eeb66759c94', 1, 1799383938820),
	('communities:71a72592-b631-4230-a13f-0407af9acc46', 1, 1799383938843),
	('communities:04929d96-7680-4b67-9638-708c6188f3f7', 1, 1799383938861),
	('codesPerAddress:12ca17b49af2289436f303e0166030a21e525d266e209267433801a8fd4071a0', 13, 1799383938130),
	('messages:8bbdfdcb-0d87-4532-8d5a-df30af56463e', 2, 1799380400356),
	('messages:04929d96-7680-4b67-9638-708c6188f3f7', 2, 1799380398890),
	('uploads:6d6dbb62-f216-4fae-9b51-99b91db86840', 2, 1799383938666),
	('hangs:8451f38f-8900-41a0-9fda-804e40efcc26', 2, 1799383939637),
	('uploads:8cfbf15f-d738-4987-b287-a41565479e86', 1, 1799383939459),
	('messages:8cfbf15f-d738-4987-b287-a41565479e86', 2, 1799380399454),
	('updateEmails:6d6dbb62-f216-4fae-9b51-99b91db86840:16cde4cd-0c26-44b1-868b-39e9c46c600d:chat_opened', 1, 1799380939867),
	('uploads:04c99e1e-760f-4582-b8e0-177bdd97c414', 2, 1799383939332),
	('messages:04c99e1e-760f-4582-b8e0-177bdd97c414', 3, 1799380399363),
	('uploads:2c18143a-82a6-41cf-828a-1eeb66759c94', 1, 1799383939557),
	('messages:2c18143a-82a6-41cf-828a-1eeb66759c94', 1, 1799380399587),
	('messages:8451f38f-8900-41a0-9fda-804e40efcc26', 5, 1799380399263),
	('uploads:8451f38f-8900-41a0-9fda-804e40efcc26', 3, 1799383938556),
	('messages:ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', 6, 1799380399320),
	('updateEmails:ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b:16cde4cd-0c26-44b1-868b-39e9c46c600d:approved', 1, 1799380939722),
	('updateEmails:2c18143a-82a6-41cf-828a-1eeb66759c94:16cde4cd-0c26-44b1-868b-39e9c46c600d:chat_opened', 1, 1799380939869),
	('updateEmails:ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b:6b8f4b8c-c01b-489c-bbee-8229212b8dcd:approved', 1, 1799380940444),
	('asks:71a72592-b631-4230-a13f-0407af9acc46', 1, 1799383940449),
	('hangs:ab767868-9fc3-4e08-9ebb-bfcd0ac66c28', 1, 1799383939941),
	('updateEmails:71a72592-b631-4230-a13f-0407af9acc46:6b8f4b8c-c01b-489c-bbee-8229212b8dcd:approved', 1, 1799380940479),
	('updateEmails:ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b:15e54d26-47c4-48ba-8519-d4623414db25:approved', 1, 1799380940014),
	('uploads:ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', 5, 1799383938621),
	('updateEmails:ab767868-9fc3-4e08-9ebb-bfcd0ac66c28:15e54d26-47c4-48ba-8519-d4623414db25:asked', 2, 1799380939997),
	('updateEmails:2c18143a-82a6-41cf-828a-1eeb66759c94:15e54d26-47c4-48ba-8519-d4623414db25:approved', 1, 1799380940048),
	('updateEmails:ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b:15e54d26-47c4-48ba-8519-d4623414db25:chat_opened', 1, 1799380940072),
	('updateEmails:2c18143a-82a6-41cf-828a-1eeb66759c94:15e54d26-47c4-48ba-8519-d4623414db25:chat_opened', 1, 1799380940078),
	('messages:6d6dbb62-f216-4fae-9b51-99b91db86840', 4, 1799380399401),
	('asks:ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', 5, 1799383939659),
	('updateEmails:ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b:6b8f4b8c-c01b-489c-bbee-8229212b8dcd:chat_opened', 1, 1799380940490),
	('updateEmails:71a72592-b631-4230-a13f-0407af9acc46:6b8f4b8c-c01b-489c-bbee-8229212b8dcd:chat_opened', 1, 1799380940491),
	('messages:71a72592-b631-4230-a13f-0407af9acc46', 1, 1799380400500),
	('asks:2c18143a-82a6-41cf-828a-1eeb66759c94', 3, 1799383939729),
	('updateEmails:ab767868-9fc3-4e08-9ebb-bfcd0ac66c28:6b8f4b8c-c01b-489c-bbee-8229212b8dcd:declined', 1, 1799380940551),
	('asks:04c99e1e-760f-4582-b8e0-177bdd97c414', 2, 1799383940512),
	('asks:ab767868-9fc3-4e08-9ebb-bfcd0ac66c28', 2, 1799383940526),
	('asks:7d823fd3-a646-444e-8444-b6bc581df933', 3, 1799383939773),
	('updateEmails:2c18143a-82a6-41cf-828a-1eeb66759c94:6b8f4b8c-c01b-489c-bbee-8229212b8dcd:invited', 1, 1799380940578),
	('hangs:04c99e1e-760f-4582-b8e0-177bdd97c414', 1, 1799383940909),
	('updateEmails:ab767868-9fc3-4e08-9ebb-bfcd0ac66c28:0c02f996-b8c9-4faa-b8be-95cdbfe59355:approved', 1, 1799380940972),
	('updateEmails:ab767868-9fc3-4e08-9ebb-bfcd0ac66c28:0c02f996-b8c9-4faa-b8be-95cdbfe59355:removed', 1, 1799380940991),
	('updateEmails:2c18143a-82a6-41cf-828a-1eeb66759c94:80de3dc7-3457-4249-9881-7465010dcc3c:asked', 1, 1799380941035),
	('updateEmails:6d6dbb62-f216-4fae-9b51-99b91db86840:3edd091b-0efb-4395-8223-368296d3f664:asked', 1, 1799380941103),
	('updateEmails:ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b:3edd091b-0efb-4395-8223-368296d3f664:approved', 1, 1799380941130),
	('hangs:71a72592-b631-4230-a13f-0407af9acc46', 1, 1799383941133),
	('updateEmails:8bbdfdcb-0d87-4532-8d5a-df30af56463e:6b8f4b8c-c01b-489c-bbee-8229212b8dcd:invited', 1, 1799380940579),
	('updateEmails:8451f38f-8900-41a0-9fda-804e40efcc26:6b8f4b8c-c01b-489c-bbee-8229212b8dcd:invitation_declined', 1, 1799380940621),
	('updateEmails:04929d96-7680-4b67-9638-708c6188f3f7:6b8f4b8c-c01b-489c-bbee-8229212b8dcd:invitation_withdrawn', 1, 1799380940640),
	('updateEmails:8451f38f-8900-41a0-9fda-804e40efcc26:08f87363-f117-47b8-ba40-774e6226cd7d:approved', 1, 1799380940742),
	('updateEmails:8bbdfdcb-0d87-4532-8d5a-df30af56463e:08f87363-f117-47b8-ba40-774e6226cd7d:waitlisted', 1, 1799380940844),
	('updateEmails:ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b:08f87363-f117-47b8-ba40-774e6226cd7d:asked', 5, 1799380940724),
	('updateEmails:8451f38f-8900-41a0-9fda-804e40efcc26:0c02f996-b8c9-4faa-b8be-95cdbfe59355:approved', 1, 1799380940953),
	('asks:8bbdfdcb-0d87-4532-8d5a-df30af56463e', 2, 1799383940822),
	('updateEmails:8bbdfdcb-0d87-4532-8d5a-df30af56463e:0c02f996-b8c9-4faa-b8be-95cdbfe59355:request_ended', 1, 1799380941015),
	('reports:ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', 2, 1799383941211),
	('reports:7d823fd3-a646-444e-8444-b6bc581df933', 1, 1799383941258),
	('reports:2c18143a-82a6-41cf-828a-1eeb66759c94', 1, 1799383941272),
	('hangs:2c18143a-82a6-41cf-828a-1eeb66759c94', 2, 1799383941018),
	('asks:8451f38f-8900-41a0-9fda-804e40efcc26', 3, 1799383940705),
	('updateEmails:04929d96-7680-4b67-9638-708c6188f3f7:6b8f4b8c-c01b-489c-bbee-8229212b8dcd:invited', 1, 1799380940580),
	('hangs:ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', 1, 1799383940695),
	('updateEmails:2c18143a-82a6-41cf-828a-1eeb66759c94:08f87363-f117-47b8-ba40-774e6226cd7d:approved', 1, 1799380940779),
	('updateEmails:ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b:08f87363-f117-47b8-ba40-774e6226cd7d:guest_left', 1, 1799380940907),
	('hangs:6d6dbb62-f216-4fae-9b51-99b91db86840', 1, 1799383941066),
	('updateEmails:ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b:3edd091b-0efb-4395-8223-368296d3f664:cancelled', 1, 1799380941382),
	('updateEmails:8451f38f-8900-41a0-9fda-804e40efcc26:32d967c2-ee99-4d1d-bdc0-afd9498c8c66:approved', 1, 1799380941459),
	('updateEmails:2c18143a-82a6-41cf-828a-1eeb66759c94:32d967c2-ee99-4d1d-bdc0-afd9498c8c66:asked', 2, 1799380941440),
	('updateEmails:ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b:32d967c2-ee99-4d1d-bdc0-afd9498c8c66:approved', 1, 1799380941498),
	('codesPerEmail:b44d3a28e2b4af0311b20b4bc82ce78e939cb971435bc299144e6a388e9e6feb', 1, 1799381241616),
	('codesPerEmailDaily:b44d3a28e2b4af0311b20b4bc82ce78e939cb971435bc299144e6a388e9e6feb', 1, 1799466741617),
	('reports:71a72592-b631-4230-a13f-0407af9acc46', 1, 1799383941627),
	('updateEmails:8451f38f-8900-41a0-9fda-804e40efcc26:6b8f4b8c-c01b-489c-bbee-8229212b8dcd:invitation_accepted', 1, 1799380940590);

INSERT INTO public.reports VALUES
	('a37dd119-e177-48ed-94ee-4751f3c775b1', 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', '8cfbf15f-d738-4987-b287-a41565479e86', '7f52530b-f99b-48f1-bbd3-0887c2223194', '{"text": "Cheap watches at example.com", "fileName": null}', '6f8a7c3c-f7a0-4f02-b7be-f23f87464e2b', 'spam', NULL, 'resolved', NULL, '2026-12-03 09:30:30+00'),
	('46de6d39-eb71-42d9-bcfe-283ea86dfe11', 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', '8cfbf15f-d738-4987-b287-a41565479e86', '76b1305c-d938-48c9-a64e-2ae8734dff7b', '{"text": null, "fileName": "Price list.txt"}', '6f8a7c3c-f7a0-4f02-b7be-f23f87464e2b', 'spam', NULL, 'resolved', NULL, '2026-12-03 09:30:32+00'),
	('702059da-ff10-403f-a764-5282b5388109', '7d823fd3-a646-444e-8444-b6bc581df933', 'ab767868-9fc3-4e08-9ebb-bfcd0ac66c28', '95a28595-1b26-455a-a76a-7945f80bc7a0', '{"text": "Whoever parks there is a fool", "fileName": null}', '6f8a7c3c-f7a0-4f02-b7be-f23f87464e2b', 'inappropriate', 'This was aimed at me', 'open', NULL, '2026-12-03 09:30:34+00'),
	('2203cfc0-b65e-4583-b5c1-922a256fce30', '2c18143a-82a6-41cf-828a-1eeb66759c94', 'ab767868-9fc3-4e08-9ebb-bfcd0ac66c28', '5875c661-d13b-4f40-bb77-ceec2e13854b', '{"text": "Answer me", "fileName": null}', NULL, 'harassment', NULL, 'open', '2026-12-03 09:30:35+00', '2026-12-03 09:30:35+00'),
	('96863bdb-4fda-4a03-8cb0-5c63eb5cba1d', '71a72592-b631-4230-a13f-0407af9acc46', 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', NULL, NULL, NULL, 'other', 'Keeps ringing my bell', 'open', NULL, '2026-12-03 09:31:54+00');

INSERT INTO public.sessions VALUES
	('e7eb9fe0-859b-4962-9a49-438acdae374a', '301f1df266f0b42b1864b2538fb6cf3e379c64de1f70f3ef5f059f62a448c120', '04c99e1e-760f-4582-b8e0-177bdd97c414', NULL, '2026-11-30 09:00:08+00'),
	('0be9804e-b1c3-4e08-9bf9-be332ea2da46', 'dd92c67bfdc24612a8700d7180cd758565fd54a8dcf1f3d07296b8eefa727efb', '2c18143a-82a6-41cf-828a-1eeb66759c94', NULL, '2026-11-30 09:00:10+00'),
	('27bfe075-c918-4804-b1b3-bfbf1efc9bd8', '974927c59d2083eb94045072e74dbe56552ba011d961fe7963a42624733d1e49', '7d823fd3-a646-444e-8444-b6bc581df933', NULL, '2026-11-30 09:00:12+00'),
	('99d564da-9da2-44ee-8a5e-57ce49d49911', 'c9d7c47fda01e900f21d43a1fd5768a744ad7796dff8ae888cd0a10cd4da80e8', '8bbdfdcb-0d87-4532-8d5a-df30af56463e', NULL, '2026-11-30 09:00:15+00'),
	('6d3eef49-f590-47e1-90e8-c35ab21d8b06', '686f16ef174834eaa2dae8367b4d94fa84ae41524f84a2442e0aedd7bfbb22da', '04929d96-7680-4b67-9638-708c6188f3f7', NULL, '2026-11-30 09:00:18+00'),
	('2a2a9d73-9b2b-4c23-a9eb-942d8fa9e507', '26dd25db57d5b054c5d57ed1c0a2a09c5ee507aa2af81ad3fb6f117b3412569d', '8cfbf15f-d738-4987-b287-a41565479e86', NULL, '2026-11-30 09:00:21+00'),
	('10a11dab-b4a8-4bc6-aaa8-9a88f241bb7a', '38108facb29b6e880719e345e3b2616763168fdbeb274fbf83d4b7376ef6c660', '71a72592-b631-4230-a13f-0407af9acc46', NULL, '2026-11-30 09:00:27+00'),
	('c2b31f09-531a-4783-805e-18bf13071672', 'c58457c433bf8e35304c8d96f4521ff157e8897ccd6d213943a2942ec05f3fee', 'ab767868-9fc3-4e08-9ebb-bfcd0ac66c28', NULL, '2026-11-30 09:00:30+00'),
	('4a818087-9473-43ea-912c-468a3bf256d2', '5391ff17e40e88f8f4c730f442400b81652f0a6ee3c999dfcb63b9de79309fc8', '9b7655dd-d5ff-4b0b-8b23-c2092bd1c446', NULL, '2026-11-30 09:00:33+00'),
	('d27b6ddb-4003-41a1-84ac-9b21ea90bc30', '0eeb1841c8f2921af6e23bff41bbfbaf5eec749c46ec517303ce0d968bd0f378', '8451f38f-8900-41a0-9fda-804e40efcc26', NULL, '2026-11-30 09:00:35+00'),
	('bd1d8515-b9e6-43ce-99b6-dc7c7f9475e7', '726aa53b33f026602f62601ebeb60b365746def9c4f50c42dbb029f05cc77f52', '8451f38f-8900-41a0-9fda-804e40efcc26', 'device-of-ana', '2026-11-30 09:00:02+00'),
	('d8c92cc4-d9cf-4161-9d49-aaf1fa143113', 'b4af7af98fd07e6e74eee212778715e962ac1ae8eccbf5261efb3f81e5e355a9', 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', 'device-of-ben', '2026-11-30 09:00:05+00');

INSERT INTO public.sign_in_codes VALUES
	('b44d3a28e2b4af0311b20b4bc82ce78e939cb971435bc299144e6a388e9e6feb', 'eee22f49fad246adf5c0175fa1135e8d2b82ff2687b8b4b9d5be4a3688372f1a', 0, '2026-12-03 09:41:53+00');

INSERT INTO public.social_logins VALUES
	('google', 'google-1001', '2c18143a-82a6-41cf-828a-1eeb66759c94'),
	('apple', 'apple-1002', '7d823fd3-a646-444e-8444-b6bc581df933');

INSERT INTO public.stored_files VALUES
	('a36c6c4c-fb08-4fc8-8789-6bd22b08dc19', '8451f38f-8900-41a0-9fda-804e40efcc26', 'House rules.pdf', 'application/pdf', 715, '2026-11-30 09:03:11+00'),
	('c984beb4-8eeb-4500-8bdf-88aa97614b59', '04c99e1e-760f-4582-b8e0-177bdd97c414', 'Réunion 予定 100%.docx', 'application/vnd.openxmlformats-officedocument.wordprocessingml.document', 1494, '2026-11-30 09:05:12+00'),
	('15e649cc-b7d6-47ae-9e09-87d348aa0e03', '6d6dbb62-f216-4fae-9b51-99b91db86840', 'Parcel log.xlsx', 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet', 1891, '2026-11-30 09:08:13+00'),
	('d591b260-3ac8-4c10-8dd0-4897abd035ea', '8cfbf15f-d738-4987-b287-a41565479e86', 'Price list.txt', 'text/plain', 14, '2026-11-30 09:10:14+00'),
	('8de26b20-0261-4d81-b194-a38f07b5fa2c', '04c99e1e-760f-4582-b8e0-177bdd97c414', 'Timetable.xls', 'application/vnd.ms-excel', 5632, '2026-11-30 09:13:15+00'),
	('b1f10829-800d-48a1-b4ee-be8a72e0fd4d', '2c18143a-82a6-41cf-828a-1eeb66759c94', 'Stretches.pptx', 'application/vnd.openxmlformats-officedocument.presentationml.presentation', 1799, '2026-11-30 09:14:16+00'),
	('7ae7c4ae-b423-4c1f-8f8f-df72494e62c9', 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', 'Waiver.doc', 'application/msword', 5632, '2026-11-30 09:16:17+00'),
	('5383eeff-91af-4fd4-87f8-a3da31b55139', 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', 'Beans.ppt', 'application/vnd.ms-powerpoint', 5632, '2026-11-30 09:17:29+00'),
	('32222fbe-cc5e-42bb-93c1-35473194e45d', 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', 'Lease.PDF', 'application/pdf', 709, '2026-11-30 09:22:37+00'),
	('68398343-dba8-4e5e-a161-0db5d1be98f2', 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', 'Rota.txt', 'text/plain', 8, '2026-12-03 09:31:51+00'),
	('886e34cc-53e2-41d5-9b21-575c23538273', '8451f38f-8900-41a0-9fda-804e40efcc26', 'Draft notice.txt', 'text/plain', 16, '2026-12-03 09:31:52+00');

INSERT INTO public.updates VALUES
	('0964f571-a4f2-4387-91ef-c964ea4cd125', 2, 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', '16cde4cd-0c26-44b1-868b-39e9c46c600d', '8451f38f-8900-41a0-9fda-804e40efcc26', 'approved', NULL, false, '2026-11-30 09:16:20+00'),
	('62e2f7d2-d7d9-48df-8160-2de295aafad8', 4, '2c18143a-82a6-41cf-828a-1eeb66759c94', '16cde4cd-0c26-44b1-868b-39e9c46c600d', '8451f38f-8900-41a0-9fda-804e40efcc26', 'approved', NULL, false, '2026-11-30 09:16:22+00'),
	('1eae1f00-af47-45f2-8572-881b72642959', 6, '7d823fd3-a646-444e-8444-b6bc581df933', '16cde4cd-0c26-44b1-868b-39e9c46c600d', '8451f38f-8900-41a0-9fda-804e40efcc26', 'approved', NULL, false, '2026-11-30 09:16:24+00'),
	('2f37e8f3-f15f-4f85-9a15-9a67b6bb6a21', 10, 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', '16cde4cd-0c26-44b1-868b-39e9c46c600d', '8451f38f-8900-41a0-9fda-804e40efcc26', 'chat_opened', NULL, false, '2026-11-30 09:16:28+00'),
	('3f2f8c68-3759-44d8-91b1-a33fa19931b0', 11, '2c18143a-82a6-41cf-828a-1eeb66759c94', '16cde4cd-0c26-44b1-868b-39e9c46c600d', '8451f38f-8900-41a0-9fda-804e40efcc26', 'chat_opened', NULL, false, '2026-11-30 09:16:28+00'),
	('11654b29-7872-4d18-8eed-edc31e75645e', 12, '7d823fd3-a646-444e-8444-b6bc581df933', '16cde4cd-0c26-44b1-868b-39e9c46c600d', '8451f38f-8900-41a0-9fda-804e40efcc26', 'chat_opened', NULL, false, '2026-11-30 09:16:28+00'),
	('68f0bfa8-3287-4f15-9bd1-b5c104b21708', 14, 'ab767868-9fc3-4e08-9ebb-bfcd0ac66c28', '15e54d26-47c4-48ba-8519-d4623414db25', 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', 'asked', NULL, false, '2026-11-30 09:18:31+00'),
	('fe2e9402-3a9d-4fc2-af70-0ad12794cfa1', 15, 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', '15e54d26-47c4-48ba-8519-d4623414db25', 'ab767868-9fc3-4e08-9ebb-bfcd0ac66c28', 'approved', NULL, false, '2026-11-30 09:18:32+00'),
	('15ea2d12-2a56-456a-9033-000abfa9a549', 16, 'ab767868-9fc3-4e08-9ebb-bfcd0ac66c28', '15e54d26-47c4-48ba-8519-d4623414db25', '2c18143a-82a6-41cf-828a-1eeb66759c94', 'asked', NULL, false, '2026-11-30 09:18:33+00'),
	('48ba0432-e67f-408c-bacb-bee2f36cfae2', 17, '2c18143a-82a6-41cf-828a-1eeb66759c94', '15e54d26-47c4-48ba-8519-d4623414db25', 'ab767868-9fc3-4e08-9ebb-bfcd0ac66c28', 'approved', NULL, false, '2026-11-30 09:18:34+00'),
	('006fd4f4-dc38-416c-9b32-915ede9e0212', 18, 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', '15e54d26-47c4-48ba-8519-d4623414db25', 'ab767868-9fc3-4e08-9ebb-bfcd0ac66c28', 'chat_opened', NULL, false, '2026-11-30 09:18:35+00'),
	('1e539b73-8bfb-45eb-ac0b-63499fe46dc6', 19, '2c18143a-82a6-41cf-828a-1eeb66759c94', '15e54d26-47c4-48ba-8519-d4623414db25', 'ab767868-9fc3-4e08-9ebb-bfcd0ac66c28', 'chat_opened', NULL, false, '2026-11-30 09:18:35+00'),
	('6914ac52-0f5a-4571-a7f3-f7e219b6411f', 21, 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', '6b8f4b8c-c01b-489c-bbee-8229212b8dcd', '8451f38f-8900-41a0-9fda-804e40efcc26', 'approved', NULL, false, '2026-12-03 09:28:45+00'),
	('9dca3121-dc42-486e-ad41-cd359f3c6309', 23, '71a72592-b631-4230-a13f-0407af9acc46', '6b8f4b8c-c01b-489c-bbee-8229212b8dcd', '8451f38f-8900-41a0-9fda-804e40efcc26', 'approved', NULL, false, '2026-12-03 09:28:47+00'),
	('551224a0-e52c-4c58-b9ac-58fb873c98dd', 24, 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', '6b8f4b8c-c01b-489c-bbee-8229212b8dcd', '8451f38f-8900-41a0-9fda-804e40efcc26', 'chat_opened', NULL, false, '2026-12-03 09:28:48+00'),
	('d1e3343d-b865-4bcf-8b58-61e9858b3ef2', 25, '71a72592-b631-4230-a13f-0407af9acc46', '6b8f4b8c-c01b-489c-bbee-8229212b8dcd', '8451f38f-8900-41a0-9fda-804e40efcc26', 'chat_opened', NULL, false, '2026-12-03 09:28:48+00'),
	('459316cd-9d15-4b40-b8a2-100eb0ed4790', 28, 'ab767868-9fc3-4e08-9ebb-bfcd0ac66c28', '6b8f4b8c-c01b-489c-bbee-8229212b8dcd', '8451f38f-8900-41a0-9fda-804e40efcc26', 'declined', NULL, false, '2026-12-03 09:29:51+00'),
	('d6d91841-ba3c-42df-bea6-807a748968ff', 29, '2c18143a-82a6-41cf-828a-1eeb66759c94', '6b8f4b8c-c01b-489c-bbee-8229212b8dcd', '8451f38f-8900-41a0-9fda-804e40efcc26', 'invited', NULL, false, '2026-12-03 09:29:52+00'),
	('16193641-671a-46c6-ad4f-8ccde6f199d0', 30, '7d823fd3-a646-444e-8444-b6bc581df933', '6b8f4b8c-c01b-489c-bbee-8229212b8dcd', '8451f38f-8900-41a0-9fda-804e40efcc26', 'invited', NULL, false, '2026-12-03 09:29:52+00'),
	('6c1f50f3-7107-4e87-9c99-5d1440e0f4c8', 31, '8bbdfdcb-0d87-4532-8d5a-df30af56463e', '6b8f4b8c-c01b-489c-bbee-8229212b8dcd', '8451f38f-8900-41a0-9fda-804e40efcc26', 'invited', NULL, false, '2026-12-03 09:29:52+00'),
	('800878b2-aaa5-4684-aa3f-d6006c55f32c', 32, '04929d96-7680-4b67-9638-708c6188f3f7', '6b8f4b8c-c01b-489c-bbee-8229212b8dcd', '8451f38f-8900-41a0-9fda-804e40efcc26', 'invited', NULL, false, '2026-12-03 09:29:52+00'),
	('29f096a4-68b0-47a3-81ed-51f89b416066', 35, '04929d96-7680-4b67-9638-708c6188f3f7', '6b8f4b8c-c01b-489c-bbee-8229212b8dcd', '8451f38f-8900-41a0-9fda-804e40efcc26', 'invitation_withdrawn', NULL, false, '2026-12-03 09:29:55+00'),
	('fc38972e-142f-4830-8be8-be8d3576b131', 36, 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', '6b8f4b8c-c01b-489c-bbee-8229212b8dcd', '8451f38f-8900-41a0-9fda-804e40efcc26', 'changed', '{"startsAt": {"to": "2026-12-04T23:00:00.000Z", "from": "2026-12-04T09:30:00.000Z"}, "placeText": {"to": "The roof", "from": "Lobby"}}', false, '2026-12-03 09:29:56+00'),
	('89296851-0d76-4598-868b-9b0eb514734f', 37, '71a72592-b631-4230-a13f-0407af9acc46', '6b8f4b8c-c01b-489c-bbee-8229212b8dcd', '8451f38f-8900-41a0-9fda-804e40efcc26', 'changed', '{"startsAt": {"to": "2026-12-04T23:00:00.000Z", "from": "2026-12-04T09:30:00.000Z"}, "placeText": {"to": "The roof", "from": "Lobby"}}', false, '2026-12-03 09:29:56+00'),
	('48ebfaf2-b591-4835-95b8-66838b2df77b', 38, '8bbdfdcb-0d87-4532-8d5a-df30af56463e', '6b8f4b8c-c01b-489c-bbee-8229212b8dcd', '8451f38f-8900-41a0-9fda-804e40efcc26', 'changed', '{"startsAt": {"to": "2026-12-04T23:00:00.000Z", "from": "2026-12-04T09:30:00.000Z"}, "placeText": {"to": "The roof", "from": "Lobby"}}', false, '2026-12-03 09:29:56+00'),
	('39638dad-8c28-4b61-aac0-a393f5805594', 39, 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', '08f87363-f117-47b8-ba40-774e6226cd7d', '8451f38f-8900-41a0-9fda-804e40efcc26', 'asked', NULL, false, '2026-12-03 09:29:58+00'),
	('a452a614-5e1f-422c-9b97-335c34b0b568', 40, '8451f38f-8900-41a0-9fda-804e40efcc26', '08f87363-f117-47b8-ba40-774e6226cd7d', 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', 'approved', NULL, false, '2026-12-03 09:29:59+00'),
	('53998672-95f6-4cfb-86e9-ee1a58c25010', 41, 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', '08f87363-f117-47b8-ba40-774e6226cd7d', '2c18143a-82a6-41cf-828a-1eeb66759c94', 'asked', NULL, false, '2026-12-03 09:30:00+00'),
	('81c0a038-d5ea-4d8a-82dc-64abcdf5ff2f', 42, '2c18143a-82a6-41cf-828a-1eeb66759c94', '08f87363-f117-47b8-ba40-774e6226cd7d', 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', 'approved', NULL, false, '2026-12-03 09:30:01+00'),
	('9292e0ea-0db9-4f9a-b4e6-63e5efa022d4', 43, 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', '08f87363-f117-47b8-ba40-774e6226cd7d', '7d823fd3-a646-444e-8444-b6bc581df933', 'asked', NULL, false, '2026-12-03 09:30:02+00'),
	('f3a8b80d-e3f2-43e3-8363-81af834d67a2', 44, '7d823fd3-a646-444e-8444-b6bc581df933', '08f87363-f117-47b8-ba40-774e6226cd7d', 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', 'waitlisted', NULL, false, '2026-12-03 09:30:03+00'),
	('4a60b9aa-e9d4-481a-8451-d2d963bedea5', 45, 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', '08f87363-f117-47b8-ba40-774e6226cd7d', '8bbdfdcb-0d87-4532-8d5a-df30af56463e', 'asked', NULL, false, '2026-12-03 09:30:04+00'),
	('d34b206f-123c-4e96-9161-3716d79a6a59', 46, '8bbdfdcb-0d87-4532-8d5a-df30af56463e', '08f87363-f117-47b8-ba40-774e6226cd7d', 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', 'waitlisted', NULL, false, '2026-12-03 09:30:05+00'),
	('27588a72-dc28-457f-bfbf-f26950fbcedc', 47, 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', '08f87363-f117-47b8-ba40-774e6226cd7d', '04c99e1e-760f-4582-b8e0-177bdd97c414', 'asked', NULL, false, '2026-12-03 09:30:06+00'),
	('eab32d23-18ca-457a-b846-27e8f3f06c6e', 48, '04c99e1e-760f-4582-b8e0-177bdd97c414', '08f87363-f117-47b8-ba40-774e6226cd7d', 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', 'waitlisted', NULL, false, '2026-12-03 09:30:07+00'),
	('596f7369-273e-42b6-81e9-e2d323839048', 49, 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', '08f87363-f117-47b8-ba40-774e6226cd7d', '2c18143a-82a6-41cf-828a-1eeb66759c94', 'guest_left', NULL, false, '2026-12-03 09:30:08+00'),
	('a237f57f-d790-4057-aaa7-d32709d3a7d1', 50, '7d823fd3-a646-444e-8444-b6bc581df933', '08f87363-f117-47b8-ba40-774e6226cd7d', NULL, 'seat_freed', NULL, false, '2026-12-03 09:30:08+00'),
	('43cc76dd-5c8d-4ac3-bedb-08bceefe46ca', 51, '04c99e1e-760f-4582-b8e0-177bdd97c414', '0c02f996-b8c9-4faa-b8be-95cdbfe59355', '8451f38f-8900-41a0-9fda-804e40efcc26', 'asked', NULL, false, '2026-12-03 09:30:10+00'),
	('283574ed-aba6-45e5-8f7c-43f760bec91c', 52, '8451f38f-8900-41a0-9fda-804e40efcc26', '0c02f996-b8c9-4faa-b8be-95cdbfe59355', '04c99e1e-760f-4582-b8e0-177bdd97c414', 'approved', NULL, false, '2026-12-03 09:30:11+00'),
	('93158810-f072-4a47-9ecf-84a2d23da381', 53, '04c99e1e-760f-4582-b8e0-177bdd97c414', '0c02f996-b8c9-4faa-b8be-95cdbfe59355', 'ab767868-9fc3-4e08-9ebb-bfcd0ac66c28', 'asked', NULL, false, '2026-12-03 09:30:12+00'),
	('f57b66d6-cfb6-4ec2-a48f-9e5ba47f1073', 54, 'ab767868-9fc3-4e08-9ebb-bfcd0ac66c28', '0c02f996-b8c9-4faa-b8be-95cdbfe59355', '04c99e1e-760f-4582-b8e0-177bdd97c414', 'approved', NULL, false, '2026-12-03 09:30:13+00'),
	('1993c622-5a4e-4d09-bd47-ebe0ce912ef3', 55, 'ab767868-9fc3-4e08-9ebb-bfcd0ac66c28', '0c02f996-b8c9-4faa-b8be-95cdbfe59355', '04c99e1e-760f-4582-b8e0-177bdd97c414', 'removed', NULL, false, '2026-12-03 09:30:14+00'),
	('f2206572-e8d9-4199-a758-3d97f255c7b7', 56, '04c99e1e-760f-4582-b8e0-177bdd97c414', '0c02f996-b8c9-4faa-b8be-95cdbfe59355', '8bbdfdcb-0d87-4532-8d5a-df30af56463e', 'asked', NULL, false, '2026-12-03 09:30:15+00'),
	('b17fb07c-12c5-494b-9d8c-f0b6d657b82e', 57, '8bbdfdcb-0d87-4532-8d5a-df30af56463e', '0c02f996-b8c9-4faa-b8be-95cdbfe59355', '04c99e1e-760f-4582-b8e0-177bdd97c414', 'request_ended', NULL, false, '2026-12-03 09:30:16+00'),
	('ab197b05-b7dd-4b4b-8182-4d683203abbe', 58, '2c18143a-82a6-41cf-828a-1eeb66759c94', '80de3dc7-3457-4249-9881-7465010dcc3c', '7d823fd3-a646-444e-8444-b6bc581df933', 'asked', NULL, false, '2026-12-03 09:30:18+00'),
	('200b70ed-e23a-483a-9549-a3c6101965c2', 59, '7d823fd3-a646-444e-8444-b6bc581df933', '80de3dc7-3457-4249-9881-7465010dcc3c', '2c18143a-82a6-41cf-828a-1eeb66759c94', 'approved', NULL, false, '2026-12-03 09:30:19+00'),
	('d72724e9-8d33-4ab1-9da8-ba1d7152e817', 1, '8451f38f-8900-41a0-9fda-804e40efcc26', '16cde4cd-0c26-44b1-868b-39e9c46c600d', 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', 'asked', NULL, true, '2026-11-30 09:16:19+00'),
	('48575e92-2682-4ade-8184-ea3596a2e07a', 3, '8451f38f-8900-41a0-9fda-804e40efcc26', '16cde4cd-0c26-44b1-868b-39e9c46c600d', '2c18143a-82a6-41cf-828a-1eeb66759c94', 'asked', NULL, true, '2026-11-30 09:16:21+00'),
	('327f8c06-43f7-4857-a93e-d2186934e1a0', 60, '7d823fd3-a646-444e-8444-b6bc581df933', '80de3dc7-3457-4249-9881-7465010dcc3c', NULL, 'cancelled', NULL, false, '2026-12-03 09:30:20+00'),
	('4eafb04e-bb21-4cde-899e-c1305d12b403', 62, 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', '3edd091b-0efb-4395-8223-368296d3f664', '6d6dbb62-f216-4fae-9b51-99b91db86840', 'approved', NULL, false, '2026-12-03 09:30:23+00'),
	('0cf5ab2b-86cd-4af5-a698-b59bee8f7324', 5, '8451f38f-8900-41a0-9fda-804e40efcc26', '16cde4cd-0c26-44b1-868b-39e9c46c600d', '7d823fd3-a646-444e-8444-b6bc581df933', 'asked', NULL, true, '2026-11-30 09:16:23+00'),
	('09e21bab-06b2-489e-860b-aecac2009b5c', 7, '8451f38f-8900-41a0-9fda-804e40efcc26', '16cde4cd-0c26-44b1-868b-39e9c46c600d', '6d6dbb62-f216-4fae-9b51-99b91db86840', 'asked', NULL, true, '2026-11-30 09:16:25+00'),
	('949372e4-6670-4bd0-aff4-db40fc406730', 9, '8451f38f-8900-41a0-9fda-804e40efcc26', '16cde4cd-0c26-44b1-868b-39e9c46c600d', '04929d96-7680-4b67-9638-708c6188f3f7', 'asked', NULL, true, '2026-11-30 09:16:27+00'),
	('68c097e9-f383-483a-9a24-bc4af08583dd', 20, '8451f38f-8900-41a0-9fda-804e40efcc26', '6b8f4b8c-c01b-489c-bbee-8229212b8dcd', 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', 'asked', NULL, true, '2026-12-03 09:28:44+00'),
	('f7c22ffb-662e-4124-ab46-ad8288d89a9b', 22, '8451f38f-8900-41a0-9fda-804e40efcc26', '6b8f4b8c-c01b-489c-bbee-8229212b8dcd', '71a72592-b631-4230-a13f-0407af9acc46', 'asked', NULL, true, '2026-12-03 09:28:46+00'),
	('354da96b-4bda-48ee-8245-a055a55382dc', 26, '8451f38f-8900-41a0-9fda-804e40efcc26', '6b8f4b8c-c01b-489c-bbee-8229212b8dcd', '04c99e1e-760f-4582-b8e0-177bdd97c414', 'asked', NULL, true, '2026-12-03 09:29:49+00'),
	('889df202-16da-4dd5-8ce9-f4fc706799dd', 27, '8451f38f-8900-41a0-9fda-804e40efcc26', '6b8f4b8c-c01b-489c-bbee-8229212b8dcd', 'ab767868-9fc3-4e08-9ebb-bfcd0ac66c28', 'asked', NULL, true, '2026-12-03 09:29:50+00'),
	('a576e24b-4df4-454b-95cd-cc9448ffa76d', 33, '8451f38f-8900-41a0-9fda-804e40efcc26', '6b8f4b8c-c01b-489c-bbee-8229212b8dcd', '8bbdfdcb-0d87-4532-8d5a-df30af56463e', 'invitation_accepted', NULL, true, '2026-12-03 09:29:53+00'),
	('008426f5-78f7-4b32-8a50-e119c54c980a', 34, '8451f38f-8900-41a0-9fda-804e40efcc26', '6b8f4b8c-c01b-489c-bbee-8229212b8dcd', '7d823fd3-a646-444e-8444-b6bc581df933', 'invitation_declined', NULL, true, '2026-12-03 09:29:54+00'),
	('c65d7d02-19a8-4b2b-8ac0-3abdd6425795', 63, 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', '3edd091b-0efb-4395-8223-368296d3f664', NULL, 'cancelled', NULL, false, '2026-12-03 09:30:39+00'),
	('fb12ea17-0793-433b-887e-9aa60b78f152', 64, '2c18143a-82a6-41cf-828a-1eeb66759c94', '32d967c2-ee99-4d1d-bdc0-afd9498c8c66', '8451f38f-8900-41a0-9fda-804e40efcc26', 'asked', NULL, false, '2026-12-03 09:31:41+00'),
	('bddd3848-be54-4254-b520-a067f0ddb2d9', 65, '8451f38f-8900-41a0-9fda-804e40efcc26', '32d967c2-ee99-4d1d-bdc0-afd9498c8c66', '2c18143a-82a6-41cf-828a-1eeb66759c94', 'approved', NULL, false, '2026-12-03 09:31:42+00'),
	('34ce7019-82df-4414-a872-32afff688fd3', 66, '2c18143a-82a6-41cf-828a-1eeb66759c94', '32d967c2-ee99-4d1d-bdc0-afd9498c8c66', 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', 'asked', NULL, false, '2026-12-03 09:31:43+00'),
	('6743daf5-9af8-4348-b7c4-33cabdb2c406', 67, 'ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', '32d967c2-ee99-4d1d-bdc0-afd9498c8c66', '2c18143a-82a6-41cf-828a-1eeb66759c94', 'approved', NULL, false, '2026-12-03 09:31:44+00');

INSERT INTO public.users VALUES
	('04c99e1e-760f-4582-b8e0-177bdd97c414', 'email:chloe@stoopside.test', 'chloe@stoopside.test', 'Chloé Østergård', 'chloe ostergard', NULL, NULL, false, 'UTC', '2026-11-30 09:00:08+00', NULL),
	('2c18143a-82a6-41cf-828a-1eeb66759c94', 'email:dara@stoopside.test', 'dara@stoopside.test', 'Dara O’Neill', 'dara o’neill', NULL, NULL, true, 'UTC', '2026-11-30 09:00:10+00', NULL),
	('7d823fd3-a646-444e-8444-b6bc581df933', 'apple:apple-1002', NULL, '田中 恵美', '田中 恵美', NULL, NULL, true, 'UTC', '2026-11-30 09:00:12+00', NULL),
	('8bbdfdcb-0d87-4532-8d5a-df30af56463e', 'email:femi@stoopside.test', 'femi@stoopside.test', 'Femi Adeyemi', 'femi adeyemi', NULL, NULL, true, 'UTC', '2026-11-30 09:00:15+00', NULL),
	('04929d96-7680-4b67-9638-708c6188f3f7', 'email:gus@stoopside.test', 'gus@stoopside.test', 'Gus Weiß', 'gus weiss', NULL, NULL, true, 'UTC', '2026-11-30 09:00:18+00', NULL),
	('8cfbf15f-d738-4987-b287-a41565479e86', 'email:hana@stoopside.test', 'hana@stoopside.test', 'Hana Yıldız', 'hana yildiz', NULL, NULL, true, 'UTC', '2026-11-30 09:00:21+00', NULL),
	('71a72592-b631-4230-a13f-0407af9acc46', 'email:jo@stoopside.test', 'jo@stoopside.test', 'Jo Łukasik', 'jo lukasik', NULL, NULL, true, 'UTC', '2026-11-30 09:00:27+00', NULL),
	('ab767868-9fc3-4e08-9ebb-bfcd0ac66c28', 'email:kit@stoopside.test', 'kit@stoopside.test', 'Kit Marsh', 'kit marsh', NULL, NULL, true, 'UTC', '2026-11-30 09:00:30+00', NULL),
	('9b7655dd-d5ff-4b0b-8b23-c2092bd1c446', 'email:lou@stoopside.test', 'lou@stoopside.test', NULL, '', NULL, NULL, true, 'UTC', '2026-11-30 09:00:33+00', NULL),
	('8451f38f-8900-41a0-9fda-804e40efcc26', 'email:ana@stoopside.test', 'ana@stoopside.test', 'Ana Ruiz', 'ana ruiz', '4bcc9062-ce59-4814-806e-eb1742a4dc3b', 'Third floor, two cats', true, 'Europe/Madrid', '2026-11-30 09:00:02+00', NULL),
	('ae9a1dc2-64b2-43f5-8a6b-ae3b26c4bc1b', 'email:ben@stoopside.test', 'ben@stoopside.test', 'Ben Okafor', 'ben okafor', 'fedb1db3-de89-4845-8c9d-4e88ebd78649', NULL, true, 'America/New_York', '2026-11-30 09:00:05+00', NULL),
	('6d6dbb62-f216-4fae-9b51-99b91db86840', 'deleted:6d6dbb62-f216-4fae-9b51-99b91db86840', NULL, 'Deleted user', '', NULL, NULL, false, 'UTC', '2026-11-30 09:00:24+00', '2026-12-03 09:30:39+00');

SELECT pg_catalog.setval('public.socket_io_attachments_id_seq', 1, false);

SELECT pg_catalog.setval('public.updates_serial_seq', 67, true);

ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_pkey PRIMARY KEY (blocker_id, blocked_id);

ALTER TABLE ONLY public.chat_reads
    ADD CONSTRAINT chat_reads_pkey PRIMARY KEY (chat_id, user_id);

ALTER TABLE ONLY public.chats
    ADD CONSTRAINT chats_hang_id_key UNIQUE (hang_id);

ALTER TABLE ONLY public.chats
    ADD CONSTRAINT chats_member_ids_key UNIQUE (member_ids);

ALTER TABLE ONLY public.chats
    ADD CONSTRAINT chats_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.communities
    ADD CONSTRAINT communities_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.crew_dismissals
    ADD CONSTRAINT crew_dismissals_pkey PRIMARY KEY (owner_id, member_id);

ALTER TABLE ONLY public.crew_links
    ADD CONSTRAINT crew_links_pkey PRIMARY KEY (owner_id, member_id);

ALTER TABLE ONLY public.device_tokens
    ADD CONSTRAINT device_tokens_pkey PRIMARY KEY (token);

ALTER TABLE ONLY public.hang_participants
    ADD CONSTRAINT hang_participants_pkey PRIMARY KEY (hang_id, user_id);

ALTER TABLE ONLY public.hangs
    ADD CONSTRAINT hangs_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.invite_links
    ADD CONSTRAINT invite_links_code_key UNIQUE (code);

ALTER TABLE ONLY public.invite_links
    ADD CONSTRAINT invite_links_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.memberships
    ADD CONSTRAINT memberships_pkey PRIMARY KEY (community_id, user_id);

ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_chat_id_seq_key UNIQUE (chat_id, seq);

ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_sender_id_client_id_key UNIQUE (sender_id, client_id);

ALTER TABLE ONLY public.migrations
    ADD CONSTRAINT migrations_pkey PRIMARY KEY (name);

ALTER TABLE ONLY public.presences
    ADD CONSTRAINT presences_pkey PRIMARY KEY (user_id);

ALTER TABLE ONLY public.rate_limits
    ADD CONSTRAINT rate_limits_pkey PRIMARY KEY (key);

ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_token_hash_key UNIQUE (token_hash);

ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (email_hash);

ALTER TABLE ONLY public.social_logins
    ADD CONSTRAINT social_logins_pkey PRIMARY KEY (provider, subject);

ALTER TABLE ONLY public.socket_io_attachments
    ADD CONSTRAINT socket_io_attachments_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.stored_files
    ADD CONSTRAINT stored_files_pkey PRIMARY KEY (key);

ALTER TABLE ONLY public.updates
    ADD CONSTRAINT updates_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_auth_id_key UNIQUE (auth_id);

ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);

CREATE INDEX blocks_blocked_id_idx ON public.blocks USING btree (blocked_id);

CREATE INDEX chats_by_first_member ON public.chats USING btree ((member_ids[1]));

CREATE INDEX chats_by_second_member ON public.chats USING btree ((member_ids[2]));

CREATE UNIQUE INDEX chats_of_communities ON public.chats USING btree (community_id) WHERE (kind = 'community'::text);

CREATE INDEX communities_lat_lng_idx ON public.communities USING btree (lat, lng);

CREATE INDEX crew_links_member_id_idx ON public.crew_links USING btree (member_id);

CREATE INDEX device_tokens_user_id_idx ON public.device_tokens USING btree (user_id);

CREATE INDEX hang_participants_user_id_idx ON public.hang_participants USING btree (user_id);

CREATE UNIQUE INDEX hangs_chat_id_idx ON public.hangs USING btree (chat_id);

CREATE INDEX hangs_community_id_starts_at_idx ON public.hangs USING btree (community_id, starts_at);

CREATE INDEX hangs_host_id_starts_at_idx ON public.hangs USING btree (host_id, starts_at);

CREATE INDEX hangs_on_the_board ON public.hangs USING btree (community_id, starts_at) WHERE (status = 'open'::text);

CREATE INDEX hangs_yet_to_expire ON public.hangs USING btree (status) WHERE (status = ANY (ARRAY['open'::text, 'full'::text, 'closed'::text]));

CREATE INDEX invite_links_community_id_created_at_idx ON public.invite_links USING btree (community_id, created_at);

CREATE INDEX invite_links_created_by_idx ON public.invite_links USING btree (created_by);

CREATE INDEX memberships_user_id_idx ON public.memberships USING btree (user_id);

CREATE UNIQUE INDEX messages_by_file ON public.messages USING btree (file_key) WHERE (file_key IS NOT NULL);

CREATE INDEX messages_with_files ON public.messages USING btree (chat_id, seq) WHERE (file_key IS NOT NULL);

CREATE INDEX reports_community_id_created_at_idx ON public.reports USING btree (community_id, created_at);

CREATE INDEX reports_message_id_idx ON public.reports USING btree (message_id);

CREATE INDEX reports_waiting ON public.reports USING btree (created_at) WHERE ((status = 'open'::text) AND (mailed_at IS NULL));

CREATE INDEX sessions_user_id_idx ON public.sessions USING btree (user_id);

CREATE INDEX social_logins_user_id_idx ON public.social_logins USING btree (user_id);

CREATE INDEX updates_unread ON public.updates USING btree (user_id) WHERE (NOT read);

CREATE INDEX updates_user_id_serial_idx ON public.updates USING btree (user_id, serial);

ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_blocked_id_fkey FOREIGN KEY (blocked_id) REFERENCES public.users(id);

ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_blocker_id_fkey FOREIGN KEY (blocker_id) REFERENCES public.users(id);

ALTER TABLE ONLY public.chat_reads
    ADD CONSTRAINT chat_reads_chat_id_fkey FOREIGN KEY (chat_id) REFERENCES public.chats(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.chat_reads
    ADD CONSTRAINT chat_reads_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);

ALTER TABLE ONLY public.chats
    ADD CONSTRAINT chats_community_id_fkey FOREIGN KEY (community_id) REFERENCES public.communities(id);

ALTER TABLE ONLY public.chats
    ADD CONSTRAINT chats_hang_id_fkey FOREIGN KEY (hang_id) REFERENCES public.hangs(id);

ALTER TABLE ONLY public.communities
    ADD CONSTRAINT communities_created_by_fkey FOREIGN KEY (created_by) REFERENCES public.users(id);

ALTER TABLE ONLY public.crew_dismissals
    ADD CONSTRAINT crew_dismissals_member_id_fkey FOREIGN KEY (member_id) REFERENCES public.users(id);

ALTER TABLE ONLY public.crew_dismissals
    ADD CONSTRAINT crew_dismissals_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id);

ALTER TABLE ONLY public.crew_links
    ADD CONSTRAINT crew_links_member_id_fkey FOREIGN KEY (member_id) REFERENCES public.users(id);

ALTER TABLE ONLY public.crew_links
    ADD CONSTRAINT crew_links_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id);

ALTER TABLE ONLY public.device_tokens
    ADD CONSTRAINT device_tokens_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);

ALTER TABLE ONLY public.hang_participants
    ADD CONSTRAINT hang_participants_hang_id_fkey FOREIGN KEY (hang_id) REFERENCES public.hangs(id);

ALTER TABLE ONLY public.hang_participants
    ADD CONSTRAINT hang_participants_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);

ALTER TABLE ONLY public.hangs
    ADD CONSTRAINT hangs_chat_id_fkey FOREIGN KEY (chat_id) REFERENCES public.chats(id);

ALTER TABLE ONLY public.hangs
    ADD CONSTRAINT hangs_community_id_fkey FOREIGN KEY (community_id) REFERENCES public.communities(id);

ALTER TABLE ONLY public.hangs
    ADD CONSTRAINT hangs_host_id_fkey FOREIGN KEY (host_id) REFERENCES public.users(id);

ALTER TABLE ONLY public.invite_links
    ADD CONSTRAINT invite_links_community_id_fkey FOREIGN KEY (community_id) REFERENCES public.communities(id);

ALTER TABLE ONLY public.invite_links
    ADD CONSTRAINT invite_links_created_by_fkey FOREIGN KEY (created_by) REFERENCES public.users(id);

ALTER TABLE ONLY public.memberships
    ADD CONSTRAINT memberships_community_id_fkey FOREIGN KEY (community_id) REFERENCES public.communities(id);

ALTER TABLE ONLY public.memberships
    ADD CONSTRAINT memberships_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);

ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_chat_id_fkey FOREIGN KEY (chat_id) REFERENCES public.chats(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_file_key_fkey FOREIGN KEY (file_key) REFERENCES public.stored_files(key);

ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_sender_id_fkey FOREIGN KEY (sender_id) REFERENCES public.users(id);

ALTER TABLE ONLY public.presences
    ADD CONSTRAINT presences_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);

ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_community_id_fkey FOREIGN KEY (community_id) REFERENCES public.communities(id);

ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_message_id_fkey FOREIGN KEY (message_id) REFERENCES public.messages(id) ON DELETE SET NULL;

ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_reporter_id_fkey FOREIGN KEY (reporter_id) REFERENCES public.users(id);

ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_target_user_id_fkey FOREIGN KEY (target_user_id) REFERENCES public.users(id);

ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);

ALTER TABLE ONLY public.social_logins
    ADD CONSTRAINT social_logins_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);

ALTER TABLE ONLY public.stored_files
    ADD CONSTRAINT stored_files_uploader_id_fkey FOREIGN KEY (uploader_id) REFERENCES public.users(id);

ALTER TABLE ONLY public.updates
    ADD CONSTRAINT updates_actor_id_fkey FOREIGN KEY (actor_id) REFERENCES public.users(id);

ALTER TABLE ONLY public.updates
    ADD CONSTRAINT updates_hang_id_fkey FOREIGN KEY (hang_id) REFERENCES public.hangs(id);

ALTER TABLE ONLY public.updates
    ADD CONSTRAINT updates_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
