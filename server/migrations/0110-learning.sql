create type lesson_type as enum ('text', 'video', 'quiz');
create type enrollment_status as enum ('assigned', 'in_progress', 'completed');

create table courses (
  id uuid primary key,
  company_id uuid not null references companies on delete cascade,
  title text not null,
  description text not null,
  lesson_count integer not null default 0,
  created_by uuid,
  created_at timestamptz(3) not null,
  unique (company_id, id),
  foreign key (company_id, created_by) references members (company_id, id) on delete set null (created_by)
);
create index on courses (company_id, title, id);

create table lessons (
  id uuid primary key,
  company_id uuid not null,
  course_id uuid not null,
  sort_index integer not null,
  type lesson_type not null,
  title text not null,
  -- By type: the text's blocks, the video's attachment, or the quiz's questions with their correct answers.
  content jsonb not null,
  pass_mark integer check (pass_mark between 1 and 100),
  -- The video's length or the text's reading time, so that a lesson list reads no content.
  duration_sec integer,
  unique (company_id, id),
  check ((type = 'quiz') = (pass_mark is not null)),
  foreign key (company_id, course_id) references courses (company_id, id) on delete cascade
);
create index on lessons (course_id, sort_index);

create trigger delete_detached_files after delete or update of content on lessons
for each row when (old.type = 'video') execute function delete_detached_files('lesson', 'content');

create table enrollments (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null,
  course_id uuid not null,
  member_id uuid not null,
  status enrollment_status not null default 'assigned',
  completed_lesson_ids uuid[] not null default '{}',
  progress_pct integer not null default 0 check (progress_pct between 0 and 100),
  assigned_at timestamptz(3) not null,
  completed_at timestamptz(3),
  -- due_at is the end of due_date in the company's time zone.
  due_date date,
  due_at timestamptz(3),
  -- The pending timers. Each is cleared when it fires.
  remind_at timestamptz(3),
  report_overdue_at timestamptz(3),
  unique (company_id, id),
  unique (course_id, member_id),
  check ((status = 'completed') = (completed_at is not null)),
  check ((due_date is null) = (due_at is null)),
  foreign key (company_id, course_id) references courses (company_id, id) on delete cascade,
  foreign key (company_id, member_id) references members (company_id, id) on delete cascade
);
create index on enrollments (member_id);

create table playback_positions (
  company_id uuid not null,
  enrollment_id uuid not null,
  lesson_id uuid not null,
  position_sec integer not null check (position_sec >= 0),
  primary key (enrollment_id, lesson_id),
  foreign key (company_id, enrollment_id) references enrollments (company_id, id) on delete cascade,
  foreign key (company_id, lesson_id) references lessons (company_id, id) on delete cascade
);
create index on playback_positions (lesson_id);
