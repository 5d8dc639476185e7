CREATE TABLE `attachments` (
	`id` text PRIMARY KEY NOT NULL,
	`inspection_id` text NOT NULL,
	`file_name` text NOT NULL,
	`display_name` text NOT NULL,
	`mime_type` text NOT NULL,
	`byte_count` integer NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`inspection_id`) REFERENCES `inspections`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `attachments_fileName_unique` ON `attachments` (`file_name`);--> statement-breakpoint
CREATE INDEX `attachments_by_inspection` ON `attachments` (`inspection_id`);--> statement-breakpoint
CREATE TABLE `checklist_items` (
	`id` text PRIMARY KEY NOT NULL,
	`inspection_id` text NOT NULL,
	`order` integer NOT NULL,
	`text` text NOT NULL,
	`result` text,
	`note` text,
	FOREIGN KEY (`inspection_id`) REFERENCES `inspections`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `checklist_items_by_inspection` ON `checklist_items` (`inspection_id`,`result`);--> statement-breakpoint
CREATE TABLE `deliveries` (
	`id` text PRIMARY KEY NOT NULL,
	`inspection_id` text NOT NULL,
	`unit_id` text,
	`unit_label` text,
	`delivered_date` text NOT NULL,
	`method` text NOT NULL,
	`recipient_name` text,
	`recipient_emails` text NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`inspection_id`) REFERENCES `inspections`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`unit_id`) REFERENCES `units`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `deliveries_by_inspection` ON `deliveries` (`inspection_id`);--> statement-breakpoint
CREATE INDEX `deliveries_by_unit` ON `deliveries` (`unit_id`);--> statement-breakpoint
CREATE TABLE `inspections` (
	`id` text PRIMARY KEY NOT NULL,
	`property_id` text NOT NULL,
	`unit_id` text,
	`is_common_area_only` integer NOT NULL,
	`type` text NOT NULL,
	`custom_type_name` text,
	`inspection_date` text NOT NULL,
	`expiry_date` text,
	`inspector_name` text,
	`inspector_company` text,
	`inspector_reg_no` text,
	`certificate_ref` text,
	`overall_result` text,
	`state` text NOT NULL,
	`supersedes_inspection_id` text,
	`remediated_date` text,
	`archived_at` text,
	`edited_after_signing_at` text,
	`reminder_ids` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`notes` text,
	`signature` text,
	FOREIGN KEY (`property_id`) REFERENCES `properties`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`unit_id`) REFERENCES `units`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`supersedes_inspection_id`) REFERENCES `inspections`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `inspections_by_property` ON `inspections` (`property_id`);--> statement-breakpoint
CREATE INDEX `inspections_by_unit` ON `inspections` (`unit_id`);--> statement-breakpoint
CREATE UNIQUE INDEX `inspections_by_predecessor` ON `inspections` (`supersedes_inspection_id`);--> statement-breakpoint
CREATE TABLE `landlords` (
	`name` text,
	`address` text,
	`phone` text,
	`email` text
);
--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`item_id` text NOT NULL,
	`file_name` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`taken_at` text NOT NULL,
	FOREIGN KEY (`item_id`) REFERENCES `checklist_items`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `photos_fileName_unique` ON `photos` (`file_name`);--> statement-breakpoint
CREATE INDEX `photos_by_item` ON `photos` (`item_id`);--> statement-breakpoint
CREATE TABLE `properties` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`address_line1` text,
	`address_line2` text,
	`city` text,
	`postcode` text,
	`region` text NOT NULL,
	`required_types` text NOT NULL,
	`notes` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `templates` (
	`id` text PRIMARY KEY NOT NULL,
	`region` text NOT NULL,
	`type` text NOT NULL,
	`items` text NOT NULL,
	`is_built_in` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `templates_by_region_and_type` ON `templates` (`region`,`type`);--> statement-breakpoint
CREATE TABLE `units` (
	`id` text PRIMARY KEY NOT NULL,
	`property_id` text NOT NULL,
	`label` text NOT NULL,
	`tenant_name` text,
	`tenant_email` text,
	`additional_tenant_emails` text NOT NULL,
	`tenant_phone` text,
	`tenant_changed_at` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`property_id`) REFERENCES `properties`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `units_by_property` ON `units` (`property_id`);