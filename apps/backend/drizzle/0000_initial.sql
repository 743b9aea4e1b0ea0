CREATE TABLE "sync_groups" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "sync_groups_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"token_hash" text NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"last_stamp" bigint DEFAULT 0 NOT NULL,
	"record_count" integer DEFAULT 0 NOT NULL,
	"is_erased" boolean DEFAULT false NOT NULL,
	CONSTRAINT "sync_groups_by_token_hash" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sync_records" (
	"group_id" bigint NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" bigint NOT NULL,
	"stamp" bigint NOT NULL,
	"data" text NOT NULL,
	CONSTRAINT "sync_records_group_id_id_pk" PRIMARY KEY("group_id","id")
);
--> statement-breakpoint
ALTER TABLE "sync_records" ADD CONSTRAINT "sync_records_group_id_sync_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."sync_groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "sync_records_by_stamp" ON "sync_records" USING btree ("group_id","stamp");