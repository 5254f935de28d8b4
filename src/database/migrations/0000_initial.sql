CREATE TABLE `downloaded_dates` (
	`scope_key` text NOT NULL,
	`date` text NOT NULL,
	PRIMARY KEY(`scope_key`, `date`)
);

CREATE TABLE `local_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);

CREATE TABLE `profiles` (
	`user_id` text PRIMARY KEY NOT NULL,
	`user` text NOT NULL,
	`company` text NOT NULL
);

CREATE TABLE `pull_cursors` (
	`scope_key` text PRIMARY KEY NOT NULL,
	`origin_micros` integer NOT NULL,
	`updated_at_micros` integer NOT NULL,
	`document_id` text NOT NULL,
	`is_first_pull_complete` integer NOT NULL,
	`app_version` text NOT NULL
);

CREATE TABLE `inspection_draft_items` (
	`inspection_id` text NOT NULL,
	`item_id` text NOT NULL,
	`item_index` integer NOT NULL,
	`checklist_item` text NOT NULL,
	`has_failed_before` integer NOT NULL,
	`answer` text,
	`is_bulk_pass` integer NOT NULL,
	`note` text NOT NULL,
	`photo_ids` text NOT NULL,
	PRIMARY KEY(`inspection_id`, `item_id`)
);

CREATE TABLE `inspection_drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`tag_id` text NOT NULL,
	`details` text NOT NULL
);

CREATE TABLE `inspections` (
	`id` text PRIMARY KEY NOT NULL,
	`site_id` text NOT NULL,
	`tag_id` text NOT NULL,
	`tag_number` text NOT NULL,
	`scaffold_type` text NOT NULL,
	`description` text NOT NULL,
	`inspector_id` text NOT NULL,
	`inspector_name` text NOT NULL,
	`is_own` integer NOT NULL,
	`result` text NOT NULL,
	`failed_item_count` integer NOT NULL,
	`submitted_at` integer NOT NULL,
	`tag_revision` integer,
	`is_reflected` integer NOT NULL,
	`is_refused` integer NOT NULL,
	`stored_at` integer NOT NULL,
	`document` text NOT NULL
);

CREATE INDEX `inspections_by_site` ON `inspections` (`site_id`,`is_own`,`submitted_at`);
CREATE INDEX `inspections_by_tag` ON `inspections` (`tag_id`,`submitted_at`);
CREATE INDEX `inspections_by_reflection` ON `inspections` (`is_reflected`,`tag_id`);
CREATE INDEX `inspections_by_storage_time` ON `inspections` (`stored_at`);
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`inspection_id` text NOT NULL,
	`path` text,
	`remote_ref` text
);

CREATE INDEX `photos_by_inspection` ON `photos` (`inspection_id`);
CREATE TABLE `outbox` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`mutation_id` text NOT NULL,
	`entity` text NOT NULL,
	`entity_id` text NOT NULL,
	`op` text NOT NULL,
	`label` text NOT NULL,
	`depends_on_entry_id` integer,
	`state` text NOT NULL,
	`outcome` text NOT NULL,
	`attempts` integer NOT NULL,
	`next_attempt_at` integer NOT NULL,
	`last_error` text,
	`created_at` integer NOT NULL,
	`format_version` integer NOT NULL,
	`server_data` text,
	`payload` text NOT NULL
);

CREATE INDEX `outbox_by_record` ON `outbox` (`entity`,`entity_id`);
CREATE TABLE `exported_timesheets` (
	`timesheet_id` text PRIMARY KEY NOT NULL,
	`exported_at` integer NOT NULL
);

CREATE TABLE `checklist_templates` (
	`id` text PRIMARY KEY NOT NULL,
	`scaffold_type` text NOT NULL,
	`items` text NOT NULL,
	`active` integer NOT NULL
);

CREATE TABLE `cost_codes` (
	`id` text PRIMARY KEY NOT NULL,
	`job_id` text NOT NULL,
	`code` text NOT NULL,
	`name` text NOT NULL,
	`unit` text NOT NULL,
	`active` integer NOT NULL
);

CREATE INDEX `cost_codes_by_job` ON `cost_codes` (`job_id`);
CREATE TABLE `employees` (
	`id` text PRIMARY KEY NOT NULL,
	`company_id` text NOT NULL,
	`employee_number` text NOT NULL,
	`name` text NOT NULL,
	`trade` text NOT NULL,
	`active` integer NOT NULL
);

CREATE TABLE `jobs` (
	`id` text PRIMARY KEY NOT NULL,
	`company_id` text NOT NULL,
	`code` text NOT NULL,
	`name` text NOT NULL,
	`site_id` text NOT NULL,
	`employee_ids` text NOT NULL,
	`overtime_rule` text,
	`active` integer NOT NULL
);

CREATE TABLE `sites` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`bounds` text NOT NULL,
	`site_map_image_url` text,
	`site_map_byte_count` integer,
	`time_zone` text NOT NULL,
	`inspection_schedule` text NOT NULL,
	`active` integer NOT NULL
);

CREATE TABLE `tasks` (
	`id` text PRIMARY KEY NOT NULL,
	`job_id` text NOT NULL,
	`name` text NOT NULL,
	`po_number` text,
	`work_order` text,
	`active` integer NOT NULL
);

CREATE INDEX `tasks_by_job` ON `tasks` (`job_id`);
CREATE TABLE `site_map_exclusions` (
	`site_id` text PRIMARY KEY NOT NULL
);

CREATE TABLE `site_map_files` (
	`site_id` text PRIMARY KEY NOT NULL,
	`remote_ref` text NOT NULL,
	`path` text NOT NULL,
	`byte_count` integer NOT NULL
);

CREATE TABLE `server_tags` (
	`id` text PRIMARY KEY NOT NULL,
	`site_id` text NOT NULL,
	`revision` integer NOT NULL,
	`document` text NOT NULL
);

CREATE INDEX `server_tags_by_site` ON `server_tags` (`site_id`);
CREATE TABLE `tag_events` (
	`id` text PRIMARY KEY NOT NULL,
	`tag_id` text NOT NULL,
	`site_id` text NOT NULL,
	`tag_revision` integer NOT NULL,
	`document` text NOT NULL
);

CREATE INDEX `tag_events_by_tag` ON `tag_events` (`tag_id`,`tag_revision`);
CREATE INDEX `tag_events_by_site` ON `tag_events` (`site_id`);
CREATE TABLE `tags` (
	`id` text PRIMARY KEY NOT NULL,
	`site_id` text NOT NULL,
	`number` text NOT NULL,
	`scaffold_type` text NOT NULL,
	`size` text NOT NULL,
	`description` text NOT NULL,
	`search_text` text NOT NULL,
	`lat` real NOT NULL,
	`lng` real NOT NULL,
	`status` text NOT NULL,
	`pass_at` integer NOT NULL,
	`last_inspection_at` integer,
	`has_unsent_changes` integer NOT NULL
);

CREATE INDEX `tags_by_number` ON `tags` (`site_id`,`number`,`status`,`pass_at`);
CREATE INDEX `tags_by_pass_time` ON `tags` (`site_id`,`status`,`pass_at`,`number`);
CREATE TABLE `extras` (
	`timesheet_id` text NOT NULL,
	`kind` text NOT NULL,
	`cost_code_id` text NOT NULL,
	`cost_code` text NOT NULL,
	`cost_code_name` text NOT NULL,
	`po_number` text,
	`work_order` text,
	`description` text NOT NULL,
	`quantity` real NOT NULL,
	`unit` text NOT NULL
);

CREATE INDEX `extras_by_timesheet` ON `extras` (`timesheet_id`);
CREATE TABLE `labor_lines` (
	`timesheet_id` text NOT NULL,
	`date` text NOT NULL,
	`employee_id` text NOT NULL,
	`employee_number` text NOT NULL,
	`employee_name` text NOT NULL,
	`cost_code_id` text NOT NULL,
	`cost_code` text NOT NULL,
	`cost_code_name` text NOT NULL,
	`po_number` text,
	`work_order` text,
	`regular` real NOT NULL,
	`overtime` real NOT NULL,
	`double_time` real NOT NULL
);

CREATE INDEX `labor_lines_by_timesheet` ON `labor_lines` (`timesheet_id`);
CREATE INDEX `labor_lines_by_employee` ON `labor_lines` (`employee_id`,`date`);
CREATE TABLE `labor_totals` (
	`timesheet_id` text NOT NULL,
	`cost_code_id` text NOT NULL,
	`cost_code` text NOT NULL,
	`cost_code_name` text NOT NULL,
	`po_number` text,
	`work_order` text,
	`regular` real NOT NULL,
	`overtime` real NOT NULL,
	`double_time` real NOT NULL
);

CREATE INDEX `labor_totals_by_timesheet` ON `labor_totals` (`timesheet_id`);
CREATE TABLE `timesheet_copies` (
	`id` text PRIMARY KEY NOT NULL,
	`timesheet_id` text NOT NULL,
	`created_at` integer NOT NULL,
	`content` text NOT NULL
);

CREATE TABLE `timesheet_documents` (
	`id` text PRIMARY KEY NOT NULL,
	`document` text NOT NULL
);

CREATE TABLE `timesheet_editors` (
	`timesheet_id` text PRIMARY KEY NOT NULL,
	`state` text,
	`content` text
);

CREATE TABLE `timesheet_tombstones` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL
);

CREATE TABLE `timesheets` (
	`id` text PRIMARY KEY NOT NULL,
	`job_id` text NOT NULL,
	`job_code` text NOT NULL,
	`job_name` text NOT NULL,
	`date` text NOT NULL,
	`foreman_id` text NOT NULL,
	`foreman_name` text NOT NULL,
	`status` text NOT NULL,
	`is_accepted` integer NOT NULL,
	`crew_count` integer NOT NULL,
	`total_hours` real NOT NULL,
	`has_flags` integer NOT NULL,
	`flags` text NOT NULL,
	`last_event` text,
	`reviewer_name` text,
	`reviewed_at` integer,
	`created_at` integer NOT NULL,
	`submitted_at` integer,
	`version` integer NOT NULL,
	`updated_at_micros` integer NOT NULL
);

CREATE INDEX `timesheets_by_foreman` ON `timesheets` (`foreman_id`,`status`,`date`,`created_at`,`job_id`);
CREATE INDEX `timesheets_by_status_date` ON `timesheets` (`status`,`date`,`created_at`);
CREATE INDEX `timesheets_by_job_status` ON `timesheets` (`job_id`,`status`,`date`,`created_at`);
CREATE INDEX `timesheets_by_job_review_time` ON `timesheets` (`job_id`,`reviewed_at`);
CREATE INDEX `timesheets_by_status` ON `timesheets` (`status`,`has_flags`,`date`,`created_at`);
CREATE INDEX `timesheets_by_job` ON `timesheets` (`job_id`,`date`);
CREATE INDEX `timesheets_by_date` ON `timesheets` (`date`);
CREATE INDEX `timesheets_by_review_time` ON `timesheets` (`reviewed_at`);