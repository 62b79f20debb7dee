// Generated from apps/server/openapi.json by `npm run generate`.

export interface paths {
    "/sync": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Pull Changes
         * @description Return one page of what changed after the sequence `since`.
         */
        get: operations["pullChanges"];
        put?: never;
        /**
         * Push Changes
         * @description Apply outbox items in order. An item that was accepted before changes nothing.
         */
        post: operations["pushChanges"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/signup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign Up */
        post: operations["signUp"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign In */
        post: operations["signIn"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/refresh": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Refresh Session */
        post: operations["refreshSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/logout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign Out */
        post: operations["signOut"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/reset": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Request Password Reset */
        post: operations["requestPasswordReset"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/reset/confirm": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Confirm Password Reset */
        post: operations["confirmPasswordReset"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Change Password */
        post: operations["changePassword"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/profile": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Update Profile */
        patch: operations["updateProfile"];
        trace?: never;
    };
    "/sites": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Create Site
         * @description Create a site with the caller as its admin. Repeating the same request changes nothing.
         */
        post: operations["createSite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/studies": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Study */
        post: operations["createStudy"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/studies/{studyId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Update Study */
        patch: operations["updateStudy"];
        trace?: never;
    };
    "/unlock-codes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Unlock Code */
        post: operations["createUnlockCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/unlock-codes/redeem": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Redeem Unlock Code */
        post: operations["redeemUnlockCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/team": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Team
         * @description List the members and the open invitations. An expired invitation stays listed, to be resent.
         */
        get: operations["getTeam"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/team/members/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Update Member */
        patch: operations["updateMember"];
        trace?: never;
    };
    "/team/invite": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Invite Member */
        post: operations["inviteMember"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/team/invitations/{invitationId}/resend": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Resend Invitation
         * @description Mail a new code. The earlier code stops working.
         */
        post: operations["resendInvitation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/team/invitations/{invitationId}/revoke": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Revoke Invitation */
        post: operations["revokeInvitation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/team/join": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Join Site */
        post: operations["joinSite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/registration": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Registration */
        get: operations["getRegistration"];
        /**
         * Save Registration
         * @description Save the form. It never calls the NPI registry, so a slow or failed lookup cannot prevent a save.
         */
        put: operations["saveRegistration"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/registration/npi/{npi}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Look Up Npi
         * @description `providerName` is null when the registry has no active provider with this NPI.
         */
        get: operations["lookUpNpi"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/link-requests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Link Requests
         * @description List the caller's own requests, newest first.
         */
        get: operations["listLinkRequests"];
        put?: never;
        /** Create Link Request */
        post: operations["createLinkRequest"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/audit": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List Audit Events
         * @description List audit events, newest first. A `recordId` also matches the events that have it as `parentId`.
         */
        get: operations["listAuditEvents"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/signatures": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Create Signatures
         * @description Sign all of the toxicities, or none if one of them changed after it was shown.
         */
        post: operations["createSignatures"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Health
         * @description Without MySQL the reply is 503. Without Redis it is `degraded`: sync works and mail does not.
         */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** AcuteAssessment */
        AcuteAssessment: {
            /** Id */
            id: string;
            /** Siteid */
            siteId: string;
            /** Patientid */
            patientId: string;
            /** Version */
            version: number;
            /** Sequence */
            sequence: number;
            /** Createdsequence */
            createdSequence: number;
            /**
             * Status
             * @enum {string}
             */
            status: "active" | "struck";
            /** Struckreason */
            struckReason: string | null;
            /** Struckby */
            struckBy: string | null;
            /** Createdby */
            createdBy: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Date
             * Format: date
             */
            date: string;
            criteria: components["schemas"]["AcuteCriteria"];
            /** Skinbsapct */
            skinBsaPct: number | null;
            /** Hasbullaeordesquamation */
            hasBullaeOrDesquamation: boolean;
            /** Bilirubinmgdl */
            bilirubinMgDl: number | null;
            /** Stoolmlday */
            stoolMlDay: number | null;
            /** Uppergi */
            upperGi: boolean;
            /** Hasseverepainorileus */
            hasSeverePainOrIleus: boolean;
            /** Pediatricweightkg */
            pediatricWeightKg: number | null;
            /** Skinstage */
            skinStage: number | null;
            /** Liverstage */
            liverStage: number | null;
            /** Gistage */
            giStage: number | null;
            /** Overallgrade */
            overallGrade: number;
        };
        /** AcuteAssessmentCreateItem */
        AcuteAssessmentCreateItem: {
            /** Id */
            id: string;
            /**
             * Table
             * @constant
             */
            table: "acuteAssessments";
            /**
             * Action
             * @constant
             */
            action: "create";
            /** Recordid */
            recordId: string;
            /** Version */
            version: number;
            payload: components["schemas"]["AcuteAssessmentPayload"];
            /** Previousvalues */
            previousValues?: null;
            /** Reason */
            reason?: string | null;
            /**
             * Recordedat
             * Format: date-time
             */
            recordedAt: string;
            /**
             * Firstappliedat
             * @description From the item's first result, when it is sent again after a restore.
             */
            firstAppliedAt?: string | null;
        };
        /** AcuteAssessmentPayload */
        AcuteAssessmentPayload: {
            /** Patientid */
            patientId: string;
            /**
             * Date
             * Format: date
             */
            date: string;
            criteria: components["schemas"]["AcuteCriteria"];
            /** Skinbsapct */
            skinBsaPct: number | null;
            /** Hasbullaeordesquamation */
            hasBullaeOrDesquamation: boolean;
            /** Bilirubinmgdl */
            bilirubinMgDl: number | null;
            /** Stoolmlday */
            stoolMlDay: number | null;
            /** Uppergi */
            upperGi: boolean;
            /** Hasseverepainorileus */
            hasSeverePainOrIleus: boolean;
            /** Pediatricweightkg */
            pediatricWeightKg: number | null;
            /** Skinstage */
            skinStage: number | null;
            /** Liverstage */
            liverStage: number | null;
            /** Gistage */
            giStage: number | null;
            /** Overallgrade */
            overallGrade: number;
        };
        /** AcuteAssessmentStrikeItem */
        AcuteAssessmentStrikeItem: {
            /** Id */
            id: string;
            /**
             * Table
             * @constant
             */
            table: "acuteAssessments";
            /**
             * Action
             * @constant
             */
            action: "strike";
            /** Recordid */
            recordId: string;
            /** Version */
            version: number;
            payload: components["schemas"]["EmptyPayload"];
            /** Previousvalues */
            previousValues?: null;
            /** Reason */
            reason: string;
            /**
             * Recordedat
             * Format: date-time
             */
            recordedAt: string;
            /**
             * Firstappliedat
             * @description From the item's first result, when it is sent again after a restore.
             */
            firstAppliedAt?: string | null;
        };
        /**
         * AcuteCriteria
         * @enum {string}
         */
        AcuteCriteria: "seattle" | "magic";
        /** AuditEvent */
        AuditEvent: {
            /** Id */
            id: string;
            /** Siteid */
            siteId: string;
            /** Sequence */
            sequence: number;
            /**
             * Entitytype
             * @enum {string}
             */
            entityType: "patients" | "toxicities" | "scoreEntries" | "comments" | "acuteAssessments" | "chronicAssessments" | "drugCourses" | "signatures" | "sites" | "studies" | "members" | "invitations" | "unlockCodes";
            /** Entityid */
            entityId: string;
            /**
             * Parentid
             * @description The record's toxicityId or courseId.
             */
            parentId: string | null;
            /** Patientid */
            patientId: string | null;
            /**
             * Action
             * @enum {string}
             */
            action: "create" | "update" | "strike" | "comment" | "confirm" | "sign";
            /** Field */
            field: string | null;
            /**
             * Oldvalue
             * @description JSON text.
             */
            oldValue: string | null;
            /**
             * Newvalue
             * @description JSON text.
             */
            newValue: string | null;
            /** Reason */
            reason: string | null;
            /**
             * Userid
             * @description Null only for the event of a database restore.
             */
            userId: string | null;
            /**
             * At
             * Format: date-time
             * @description The server's time.
             */
            at: string;
            /**
             * Itemid
             * @description The outbox item that caused the event.
             */
            itemId: string | null;
            /**
             * Recordedat
             * @description The phone's time.
             */
            recordedAt: string | null;
            /**
             * Firstappliedat
             * @description Set if the item was replayed after a restore.
             */
            firstAppliedAt: string | null;
            /**
             * Version
             * @description The record version that the edit was made on.
             */
            version: number | null;
            /**
             * Isapplied
             * @description False if the edit came too late to change the record.
             */
            isApplied: boolean;
            /**
             * Iscascade
             * @description True if the server derived the change from the item's own.
             */
            isCascade: boolean;
            /** Isconflict */
            isConflict: boolean;
            /**
             * Otheruserid
             * @description The author of the change that this one conflicts with.
             */
            otherUserId: string | null;
            /** Chainhash */
            chainHash: string;
        };
        /** AuditPage */
        AuditPage: {
            /** Events */
            events: components["schemas"]["AuditEvent"][];
            /** Nextbefore */
            nextBefore: number | null;
        };
        /** ChronicAssessment */
        ChronicAssessment: {
            /** Id */
            id: string;
            /** Siteid */
            siteId: string;
            /** Patientid */
            patientId: string;
            /** Version */
            version: number;
            /** Sequence */
            sequence: number;
            /** Createdsequence */
            createdSequence: number;
            /**
             * Status
             * @enum {string}
             */
            status: "active" | "struck";
            /** Struckreason */
            struckReason: string | null;
            /** Struckby */
            struckBy: string | null;
            /** Createdby */
            createdBy: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /**
             * Date
             * Format: date
             */
            date: string;
            scores: components["schemas"]["OrganScores"];
            /** Fev1Pct */
            fev1Pct: number | null;
            /** Nongvhdorgans */
            nonGvhdOrgans: ("skin" | "mouth" | "eyes" | "giTract" | "liver" | "lungs" | "jointsFascia" | "genitalTract")[];
            /**
             * Severity
             * @enum {string}
             */
            severity: "none" | "mild" | "moderate" | "severe";
        };
        /** ChronicAssessmentCreateItem */
        ChronicAssessmentCreateItem: {
            /** Id */
            id: string;
            /**
             * Table
             * @constant
             */
            table: "chronicAssessments";
            /**
             * Action
             * @constant
             */
            action: "create";
            /** Recordid */
            recordId: string;
            /** Version */
            version: number;
            payload: components["schemas"]["ChronicAssessmentPayload"];
            /** Previousvalues */
            previousValues?: null;
            /** Reason */
            reason?: string | null;
            /**
             * Recordedat
             * Format: date-time
             */
            recordedAt: string;
            /**
             * Firstappliedat
             * @description From the item's first result, when it is sent again after a restore.
             */
            firstAppliedAt?: string | null;
        };
        /** ChronicAssessmentPayload */
        ChronicAssessmentPayload: {
            /** Patientid */
            patientId: string;
            /**
             * Date
             * Format: date
             */
            date: string;
            scores: components["schemas"]["OrganScores"];
            /** Fev1Pct */
            fev1Pct: number | null;
            /** Nongvhdorgans */
            nonGvhdOrgans: ("skin" | "mouth" | "eyes" | "giTract" | "liver" | "lungs" | "jointsFascia" | "genitalTract")[];
            /**
             * Severity
             * @enum {string}
             */
            severity: "none" | "mild" | "moderate" | "severe";
        };
        /** ChronicAssessmentStrikeItem */
        ChronicAssessmentStrikeItem: {
            /** Id */
            id: string;
            /**
             * Table
             * @constant
             */
            table: "chronicAssessments";
            /**
             * Action
             * @constant
             */
            action: "strike";
            /** Recordid */
            recordId: string;
            /** Version */
            version: number;
            payload: components["schemas"]["EmptyPayload"];
            /** Previousvalues */
            previousValues?: null;
            /** Reason */
            reason: string;
            /**
             * Recordedat
             * Format: date-time
             */
            recordedAt: string;
            /**
             * Firstappliedat
             * @description From the item's first result, when it is sent again after a restore.
             */
            firstAppliedAt?: string | null;
        };
        /** Comment */
        Comment: {
            /** Id */
            id: string;
            /** Siteid */
            siteId: string;
            /** Patientid */
            patientId: string;
            /** Version */
            version: number;
            /** Sequence */
            sequence: number;
            /** Createdsequence */
            createdSequence: number;
            /**
             * Status
             * @enum {string}
             */
            status: "active" | "struck";
            /** Struckreason */
            struckReason: string | null;
            /** Struckby */
            struckBy: string | null;
            /** Createdby */
            createdBy: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Toxicityid */
            toxicityId: string;
            /** Text */
            text: string;
        };
        /** CommentCreateItem */
        CommentCreateItem: {
            /** Id */
            id: string;
            /**
             * Table
             * @constant
             */
            table: "comments";
            /**
             * Action
             * @constant
             */
            action: "create";
            /** Recordid */
            recordId: string;
            /** Version */
            version: number;
            payload: components["schemas"]["CommentPayload"];
            /** Previousvalues */
            previousValues?: null;
            /** Reason */
            reason?: string | null;
            /**
             * Recordedat
             * Format: date-time
             */
            recordedAt: string;
            /**
             * Firstappliedat
             * @description From the item's first result, when it is sent again after a restore.
             */
            firstAppliedAt?: string | null;
        };
        /** CommentPayload */
        CommentPayload: {
            /** Patientid */
            patientId: string;
            /** Toxicityid */
            toxicityId: string;
            /** Text */
            text: string;
        };
        /** CommentStrikeItem */
        CommentStrikeItem: {
            /** Id */
            id: string;
            /**
             * Table
             * @constant
             */
            table: "comments";
            /**
             * Action
             * @constant
             */
            action: "strike";
            /** Recordid */
            recordId: string;
            /** Version */
            version: number;
            payload: components["schemas"]["EmptyPayload"];
            /** Previousvalues */
            previousValues?: null;
            /** Reason */
            reason: string;
            /**
             * Recordedat
             * Format: date-time
             */
            recordedAt: string;
            /**
             * Firstappliedat
             * @description From the item's first result, when it is sent again after a restore.
             */
            firstAppliedAt?: string | null;
        };
        /** DrugCourse */
        DrugCourse: {
            /** Id */
            id: string;
            /** Siteid */
            siteId: string;
            /** Patientid */
            patientId: string;
            /** Version */
            version: number;
            /** Sequence */
            sequence: number;
            /** Createdsequence */
            createdSequence: number;
            /**
             * Status
             * @enum {string}
             */
            status: "active" | "struck";
            /** Struckreason */
            struckReason: string | null;
            /** Struckby */
            struckBy: string | null;
            /** Createdby */
            createdBy: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Courseid */
            courseId: string;
            /** Drug */
            drug: string;
            /** Dose */
            dose: number;
            /**
             * Unit
             * @enum {string}
             */
            unit: "mg" | "mcg" | "mg/kg" | "mg/m2";
            /** Route */
            route: string;
            /** Frequency */
            frequency: string;
            /**
             * Startdate
             * Format: date
             */
            startDate: string;
            /** Stopdate */
            stopDate: string | null;
            /** Targettrough */
            targetTrough: string | null;
            /** Notes */
            notes: string | null;
            /** Changereason */
            changeReason: string | null;
        };
        /** DrugCourseCreateItem */
        DrugCourseCreateItem: {
            /** Id */
            id: string;
            /**
             * Table
             * @constant
             */
            table: "drugCourses";
            /**
             * Action
             * @constant
             */
            action: "create";
            /** Recordid */
            recordId: string;
            /** Version */
            version: number;
            payload: components["schemas"]["DrugCoursePayload"];
            previousValues?: components["schemas"]["ShownDose"] | null;
            /** Reason */
            reason?: string | null;
            /**
             * Recordedat
             * Format: date-time
             */
            recordedAt: string;
            /**
             * Firstappliedat
             * @description From the item's first result, when it is sent again after a restore.
             */
            firstAppliedAt?: string | null;
        };
        /** DrugCoursePayload */
        DrugCoursePayload: {
            /** Patientid */
            patientId: string;
            /** Courseid */
            courseId: string;
            /** Drug */
            drug: string;
            /** Dose */
            dose: number;
            /**
             * Unit
             * @enum {string}
             */
            unit: "mg" | "mcg" | "mg/kg" | "mg/m2";
            /** Route */
            route: string;
            /** Frequency */
            frequency: string;
            /**
             * Startdate
             * Format: date
             */
            startDate: string;
            /** Stopdate */
            stopDate: string | null;
            /** Targettrough */
            targetTrough: string | null;
            /** Notes */
            notes: string | null;
        };
        /** DrugCourseStrikeItem */
        DrugCourseStrikeItem: {
            /** Id */
            id: string;
            /**
             * Table
             * @constant
             */
            table: "drugCourses";
            /**
             * Action
             * @constant
             */
            action: "strike";
            /** Recordid */
            recordId: string;
            /** Version */
            version: number;
            payload: components["schemas"]["EmptyPayload"];
            /** Previousvalues */
            previousValues?: null;
            /** Reason */
            reason: string;
            /**
             * Recordedat
             * Format: date-time
             */
            recordedAt: string;
            /**
             * Firstappliedat
             * @description From the item's first result, when it is sent again after a restore.
             */
            firstAppliedAt?: string | null;
        };
        /** DrugCourseUpdate */
        DrugCourseUpdate: {
            /** Stopdate */
            stopDate?: string | null;
        };
        /** DrugCourseUpdateItem */
        DrugCourseUpdateItem: {
            /** Id */
            id: string;
            /**
             * Table
             * @constant
             */
            table: "drugCourses";
            /**
             * Action
             * @constant
             */
            action: "update";
            /** Recordid */
            recordId: string;
            /** Version */
            version: number;
            payload: components["schemas"]["DrugCourseUpdate"];
            previousValues: components["schemas"]["DrugCourseUpdate"];
            /** Reason */
            reason?: string | null;
            /**
             * Recordedat
             * Format: date-time
             */
            recordedAt: string;
            /**
             * Firstappliedat
             * @description From the item's first result, when it is sent again after a restore.
             */
            firstAppliedAt?: string | null;
        };
        /** EmptyPayload */
        EmptyPayload: Record<string, never>;
        /**
         * ErrorCode
         * @description Stable codes, which the app turns into text for the user.
         * @enum {string}
         */
        ErrorCode: "invalid_request" | "forbidden" | "not_found" | "request_too_large" | "rate_limited" | "internal_error" | "database_unavailable" | "mail_unavailable" | "invalid_token" | "invalid_credentials" | "account_deactivated" | "wrong_password" | "email_taken" | "invalid_code" | "site_required" | "already_member" | "last_admin" | "duplicate_study_name" | "registry_unavailable" | "history_changed" | "record_changed" | "record_struck" | "invalid_value" | "record_exists" | "patient_struck" | "course_struck" | "unknown_study" | "duplicate_subject_id" | "future_date" | "unknown_term" | "verbatim_term_required" | "undefined_grade" | "attribution_locked" | "date_before_onset" | "onset_after_score" | "resolved_date_required" | "grade_five_is_fatal" | "reported_before_aware" | "empty_assessment" | "stop_before_start";
        /** ErrorReply */
        ErrorReply: {
            code: components["schemas"]["ErrorCode"];
            /** Message */
            message: string;
            /** Field */
            field: string | null;
        };
        /** Health */
        Health: {
            /**
             * Status
             * @enum {string}
             */
            status: "ok" | "degraded";
        };
        /** Invitation */
        Invitation: {
            /** Id */
            id: string;
            /** Email */
            email: string;
            role: components["schemas"]["Role"];
            /**
             * Sentat
             * Format: date-time
             */
            sentAt: string;
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
        };
        /** InvitationRequest */
        InvitationRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
            role: components["schemas"]["Role"];
        };
        /** ItemError */
        ItemError: {
            code: components["schemas"]["ErrorCode"];
            /** Message */
            message: string;
            /** Field */
            field: string | null;
            /** Status */
            status: number;
        };
        /** ItemResult */
        ItemResult: {
            /**
             * Id
             * @description Empty if the item has no valid id.
             */
            id: string;
            /**
             * Outcome
             * @enum {string}
             */
            outcome: "applied" | "conflict" | "blocked" | "rejected";
            /** @description Set if the outcome is rejected. */
            error: components["schemas"]["ItemError"] | null;
            /**
             * Firstappliedat
             * @description Set if the outcome is applied or conflict.
             */
            firstAppliedAt: string | null;
        };
        /** JoinRequest */
        JoinRequest: {
            /** Code */
            code: string;
        };
        /** LinkRequest */
        LinkRequest: {
            /** Id */
            id: string;
            /** Contactname */
            contactName: string;
            /** Contactemail */
            contactEmail: string;
            /** Systemname */
            systemName: string;
            /** Message */
            message: string;
            /** Attachmentname */
            attachmentName: string | null;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /** LinkRequestForm */
        LinkRequestForm: {
            /** Contactname */
            contactName: string;
            /**
             * Contactemail
             * Format: email
             */
            contactEmail: string;
            /** Systemname */
            systemName: string;
            /** Message */
            message: string;
            /** Attachment */
            attachment?: string | null;
        };
        /** LinkRequestList */
        LinkRequestList: {
            /** Linkrequests */
            linkRequests: components["schemas"]["LinkRequest"][];
        };
        /** MemberUpdate */
        MemberUpdate: {
            role?: components["schemas"]["Role"] | null;
            /** Isactive */
            isActive?: boolean | null;
        };
        /** NpiMatch */
        NpiMatch: {
            /** Npi */
            npi: string;
            /** Providername */
            providerName: string | null;
        };
        /**
         * OrganScores
         * @description Null means not assessed.
         */
        OrganScores: {
            /** Skin */
            skin: number | null;
            /** Mouth */
            mouth: number | null;
            /** Eyes */
            eyes: number | null;
            /** Gitract */
            giTract: number | null;
            /** Liver */
            liver: number | null;
            /** Lungs */
            lungs: number | null;
            /** Jointsfascia */
            jointsFascia: number | null;
            /** Genitaltract */
            genitalTract: number | null;
        };
        /** PasswordChange */
        PasswordChange: {
            /** Currentpassword */
            currentPassword: string;
            /** Newpassword */
            newPassword: string;
        };
        /** Patient */
        Patient: {
            /** Id */
            id: string;
            /** Siteid */
            siteId: string;
            /** Patientid */
            patientId: string;
            /** Version */
            version: number;
            /** Sequence */
            sequence: number;
            /** Createdsequence */
            createdSequence: number;
            /**
             * Status
             * @enum {string}
             */
            status: "active" | "struck";
            /** Struckreason */
            struckReason: string | null;
            /** Struckby */
            struckBy: string | null;
            /** Createdby */
            createdBy: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Studyid */
            studyId: string;
            /** Subjectid */
            subjectId: string;
            /** Initials */
            initials: string;
            /** Mrnenc */
            mrnEnc: string | null;
            /** Mrnindex */
            mrnIndex: string | null;
            /** Dobenc */
            dobEnc: string | null;
            /** Transplantdate */
            transplantDate: string | null;
            /** Offstudydate */
            offStudyDate: string | null;
            /** Offstudyreason */
            offStudyReason: string | null;
        };
        /** PatientCreateItem */
        PatientCreateItem: {
            /** Id */
            id: string;
            /**
             * Table
             * @constant
             */
            table: "patients";
            /**
             * Action
             * @constant
             */
            action: "create";
            /** Recordid */
            recordId: string;
            /** Version */
            version: number;
            payload: components["schemas"]["PatientPayload"];
            /** Previousvalues */
            previousValues?: null;
            /** Reason */
            reason?: string | null;
            /**
             * Recordedat
             * Format: date-time
             */
            recordedAt: string;
            /**
             * Firstappliedat
             * @description From the item's first result, when it is sent again after a restore.
             */
            firstAppliedAt?: string | null;
        };
        /** PatientPayload */
        PatientPayload: {
            /** Studyid */
            studyId: string;
            /** Subjectid */
            subjectId: string;
            /** Initials */
            initials: string;
            /** Mrnenc */
            mrnEnc: string | null;
            /** Mrnindex */
            mrnIndex: string | null;
            /** Dobenc */
            dobEnc: string | null;
            /** Transplantdate */
            transplantDate: string | null;
            /** Offstudydate */
            offStudyDate: string | null;
            /** Offstudyreason */
            offStudyReason: string | null;
        };
        /** PatientStrikeItem */
        PatientStrikeItem: {
            /** Id */
            id: string;
            /**
             * Table
             * @constant
             */
            table: "patients";
            /**
             * Action
             * @constant
             */
            action: "strike";
            /** Recordid */
            recordId: string;
            /** Version */
            version: number;
            payload: components["schemas"]["EmptyPayload"];
            /** Previousvalues */
            previousValues?: null;
            /** Reason */
            reason: string;
            /**
             * Recordedat
             * Format: date-time
             */
            recordedAt: string;
            /**
             * Firstappliedat
             * @description From the item's first result, when it is sent again after a restore.
             */
            firstAppliedAt?: string | null;
        };
        /** PatientUpdate */
        PatientUpdate: {
            /** Studyid */
            studyId?: string;
            /** Subjectid */
            subjectId?: string;
            /** Initials */
            initials?: string;
            /** Mrnenc */
            mrnEnc?: string | null;
            /** Mrnindex */
            mrnIndex?: string | null;
            /** Dobenc */
            dobEnc?: string | null;
            /** Transplantdate */
            transplantDate?: string | null;
            /** Offstudydate */
            offStudyDate?: string | null;
            /** Offstudyreason */
            offStudyReason?: string | null;
        };
        /** PatientUpdateItem */
        PatientUpdateItem: {
            /** Id */
            id: string;
            /**
             * Table
             * @constant
             */
            table: "patients";
            /**
             * Action
             * @constant
             */
            action: "update";
            /** Recordid */
            recordId: string;
            /** Version */
            version: number;
            payload: components["schemas"]["PatientUpdate"];
            previousValues: components["schemas"]["PatientUpdate"];
            /** Reason */
            reason?: string | null;
            /**
             * Recordedat
             * Format: date-time
             */
            recordedAt: string;
            /**
             * Firstappliedat
             * @description From the item's first result, when it is sent again after a restore.
             */
            firstAppliedAt?: string | null;
        };
        /** ProfileUpdate */
        ProfileUpdate: {
            /** Displayname */
            displayName: string;
        };
        /**
         * PullPage
         * @description The studies, members and records whose sequence is above `since` and at most `cursor`.
         */
        PullPage: {
            /** Historyid */
            historyId: string;
            /**
             * Servertime
             * Format: date-time
             */
            serverTime: string;
            /** Since */
            since: number;
            /**
             * Cursor
             * @description The next request's `since`.
             */
            cursor: number;
            /** Sitesequence */
            siteSequence: number;
            /** Hasmore */
            hasMore: boolean;
            site: components["schemas"]["PulledSite"];
            /** Studies */
            studies: components["schemas"]["Study"][];
            /** Members */
            members: components["schemas"]["PulledMember"][];
            records: components["schemas"]["PulledRecords"];
        };
        /** PulledMember */
        PulledMember: {
            /** Id */
            id: string;
            /** Displayname */
            displayName: string;
            role: components["schemas"]["Role"];
            /** Isactive */
            isActive: boolean;
            /** Sequence */
            sequence: number;
        };
        /** PulledRecords */
        PulledRecords: {
            /** Patients */
            patients: components["schemas"]["Patient"][];
            /** Toxicities */
            toxicities: components["schemas"]["Toxicity"][];
            /** Scoreentries */
            scoreEntries: components["schemas"]["ScoreEntry"][];
            /** Comments */
            comments: components["schemas"]["Comment"][];
            /** Acuteassessments */
            acuteAssessments: components["schemas"]["AcuteAssessment"][];
            /** Chronicassessments */
            chronicAssessments: components["schemas"]["ChronicAssessment"][];
            /** Drugcourses */
            drugCourses: components["schemas"]["DrugCourse"][];
            /** Signatures */
            signatures: components["schemas"]["Signature"][];
        };
        /** PulledSite */
        PulledSite: {
            /** Id */
            id: string;
            /** Name */
            name: string;
        };
        /** PushReply */
        PushReply: {
            /** Historyid */
            historyId: string;
            /**
             * Servertime
             * Format: date-time
             */
            serverTime: string;
            /**
             * Results
             * @description In the order of the request's items.
             */
            results: components["schemas"]["ItemResult"][];
            /** @description What a pull from `since` returns after this push. Null if that is over 200 changes. */
            page: components["schemas"]["PullPage"] | null;
        };
        /** PushRequest */
        PushRequest: {
            /** Userid */
            userId: string;
            /** Historyid */
            historyId: string | null;
            /** Items */
            items: (components["schemas"]["PatientCreateItem"] | components["schemas"]["PatientStrikeItem"] | components["schemas"]["PatientUpdateItem"] | components["schemas"]["ToxicityCreateItem"] | components["schemas"]["ToxicityStrikeItem"] | components["schemas"]["ToxicityUpdateItem"] | components["schemas"]["ToxicityConfirmItem"] | components["schemas"]["ScoreEntryCreateItem"] | components["schemas"]["ScoreEntryStrikeItem"] | components["schemas"]["CommentCreateItem"] | components["schemas"]["CommentStrikeItem"] | components["schemas"]["AcuteAssessmentCreateItem"] | components["schemas"]["AcuteAssessmentStrikeItem"] | components["schemas"]["ChronicAssessmentCreateItem"] | components["schemas"]["ChronicAssessmentStrikeItem"] | components["schemas"]["DrugCourseCreateItem"] | components["schemas"]["DrugCourseStrikeItem"] | components["schemas"]["DrugCourseUpdateItem"])[];
            /**
             * Since
             * @description The cursor of the pull that will follow.
             */
            since?: number | null;
        };
        /** RedemptionReply */
        RedemptionReply: {
            /** Wrappedkey */
            wrappedKey: string;
        };
        /** RedemptionRequest */
        RedemptionRequest: {
            /** Lookupid */
            lookupId: string;
        };
        /** RefreshTokenRequest */
        RefreshTokenRequest: {
            /** Refreshtoken */
            refreshToken: string;
        };
        /** Registration */
        Registration: {
            /** Name */
            name: string;
            /** Role */
            role: string;
            /** Organization */
            organization: string;
            /** Npi */
            npi: string | null;
            /** Providername */
            providerName: string | null;
            /** Newsletteroptin */
            newsletterOptIn: boolean;
            /** Newsletteroptinat */
            newsletterOptInAt: string | null;
            /** Updatesoptin */
            updatesOptIn: boolean;
            /** Updatesoptinat */
            updatesOptInAt: string | null;
        };
        /** RegistrationReply */
        RegistrationReply: {
            registration: components["schemas"]["Registration"] | null;
        };
        /** RegistrationRequest */
        RegistrationRequest: {
            /** Name */
            name: string;
            /**
             * Role
             * @description The user's job title, unrelated to their role in the site.
             */
            role: string;
            /** Organization */
            organization: string;
            /** Npi */
            npi?: string | null;
            /**
             * Providername
             * @description The registry's name for `npi`, as the user confirmed it.
             */
            providerName?: string | null;
            /**
             * Newsletteroptin
             * @default false
             */
            newsletterOptIn?: boolean;
            /**
             * Updatesoptin
             * @default false
             */
            updatesOptIn?: boolean;
        };
        /** ResetConfirmation */
        ResetConfirmation: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Code */
            code: string;
            /** Password */
            password: string;
        };
        /** ResetRequest */
        ResetRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
        };
        /**
         * Role
         * @enum {string}
         */
        Role: "coordinator" | "investigator" | "admin" | "monitor";
        /** ScoreEntry */
        ScoreEntry: {
            /** Id */
            id: string;
            /** Siteid */
            siteId: string;
            /** Patientid */
            patientId: string;
            /** Version */
            version: number;
            /** Sequence */
            sequence: number;
            /** Createdsequence */
            createdSequence: number;
            /**
             * Status
             * @enum {string}
             */
            status: "active" | "struck";
            /** Struckreason */
            struckReason: string | null;
            /** Struckby */
            struckBy: string | null;
            /** Createdby */
            createdBy: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Toxicityid */
            toxicityId: string;
            /** Grade */
            grade: number;
            /**
             * Assessedon
             * Format: date
             */
            assessedOn: string;
        };
        /** ScoreEntryCreateItem */
        ScoreEntryCreateItem: {
            /** Id */
            id: string;
            /**
             * Table
             * @constant
             */
            table: "scoreEntries";
            /**
             * Action
             * @constant
             */
            action: "create";
            /** Recordid */
            recordId: string;
            /** Version */
            version: number;
            payload: components["schemas"]["ScoreEntryPayload"];
            /** Previousvalues */
            previousValues?: null;
            /** Reason */
            reason?: string | null;
            /**
             * Recordedat
             * Format: date-time
             */
            recordedAt: string;
            /**
             * Firstappliedat
             * @description From the item's first result, when it is sent again after a restore.
             */
            firstAppliedAt?: string | null;
        };
        /** ScoreEntryPayload */
        ScoreEntryPayload: {
            /** Patientid */
            patientId: string;
            /** Toxicityid */
            toxicityId: string;
            /** Grade */
            grade: number;
            /**
             * Assessedon
             * Format: date
             */
            assessedOn: string;
        };
        /** ScoreEntryStrikeItem */
        ScoreEntryStrikeItem: {
            /** Id */
            id: string;
            /**
             * Table
             * @constant
             */
            table: "scoreEntries";
            /**
             * Action
             * @constant
             */
            action: "strike";
            /** Recordid */
            recordId: string;
            /** Version */
            version: number;
            payload: components["schemas"]["EmptyPayload"];
            /** Previousvalues */
            previousValues?: null;
            /** Reason */
            reason: string;
            /**
             * Recordedat
             * Format: date-time
             */
            recordedAt: string;
            /**
             * Firstappliedat
             * @description From the item's first result, when it is sent again after a restore.
             */
            firstAppliedAt?: string | null;
        };
        /** Session */
        Session: {
            /** Accesstoken */
            accessToken: string;
            /** Refreshtoken */
            refreshToken: string;
            user: components["schemas"]["User"];
        };
        /** ShownAttribution */
        ShownAttribution: {
            /**
             * Attribution
             * @enum {string}
             */
            attribution: "unrelated" | "unlikely" | "possible" | "probable" | "definite";
        };
        /** ShownDose */
        ShownDose: {
            /** Dose */
            dose: number;
            /**
             * Unit
             * @enum {string}
             */
            unit: "mg" | "mcg" | "mg/kg" | "mg/m2";
        };
        /** ShownToxicity */
        ShownToxicity: {
            /** Toxicityid */
            toxicityId: string;
            /** Shownsequence */
            shownSequence: number;
        };
        /** SignInRequest */
        SignInRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Password */
            password: string;
        };
        /** SignReply */
        SignReply: {
            /** Signatures */
            signatures: components["schemas"]["Signature"][];
        };
        /** SignRequest */
        SignRequest: {
            /** Password */
            password: string;
            /**
             * Historyid
             * @description The history that each shownSequence belongs to.
             */
            historyId: string;
            /** Toxicities */
            toxicities: components["schemas"]["ShownToxicity"][];
        };
        /** SignUpRequest */
        SignUpRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Password */
            password: string;
            /** Displayname */
            displayName?: string | null;
        };
        /** Signature */
        Signature: {
            /** Id */
            id: string;
            /** Siteid */
            siteId: string;
            /** Patientid */
            patientId: string;
            /** Toxicityid */
            toxicityId: string;
            /** Sequence */
            sequence: number;
            /** Signedby */
            signedBy: string;
            /** Signername */
            signerName: string;
            /**
             * Signedat
             * Format: date-time
             */
            signedAt: string;
            /** Meaning */
            meaning: string;
            /** Contenthash */
            contentHash: string;
            /**
             * Signedsequence
             * @description The highest sequence of the toxicity and its scores.
             */
            signedSequence: number;
        };
        /** SiteRequest */
        SiteRequest: {
            /** Id */
            id: string;
            /** Name */
            name: string;
            /** Studyname */
            studyName: string;
            recoveryCode: components["schemas"]["WrappedSiteKey"];
        };
        /** Study */
        Study: {
            /** Id */
            id: string;
            /** Siteid */
            siteId: string;
            /** Name */
            name: string;
            /** Protocolno */
            protocolNo: string | null;
            /** Ctcaeversion */
            ctcaeVersion: string;
            acuteCriteria: components["schemas"]["AcuteCriteria"];
            /** Sequence */
            sequence: number;
        };
        /**
         * StudyRequest
         * @description An omitted field takes its default in a new study, and keeps its value in an update.
         */
        StudyRequest: {
            /** Name */
            name: string;
            /** Protocolno */
            protocolNo?: string | null;
            /** @default seattle */
            acuteCriteria?: components["schemas"]["AcuteCriteria"];
        };
        /** Team */
        Team: {
            /** Members */
            members: components["schemas"]["TeamMember"][];
            /** Invitations */
            invitations: components["schemas"]["Invitation"][];
        };
        /** TeamMember */
        TeamMember: {
            /** Id */
            id: string;
            /** Email */
            email: string;
            /** Displayname */
            displayName: string;
            role: components["schemas"]["Role"];
            /** Isactive */
            isActive: boolean;
        };
        /** Toxicity */
        Toxicity: {
            /** Id */
            id: string;
            /** Siteid */
            siteId: string;
            /** Patientid */
            patientId: string;
            /** Version */
            version: number;
            /** Sequence */
            sequence: number;
            /** Createdsequence */
            createdSequence: number;
            /**
             * Status
             * @enum {string}
             */
            status: "active" | "struck";
            /** Struckreason */
            struckReason: string | null;
            /** Struckby */
            struckBy: string | null;
            /** Createdby */
            createdBy: string;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
            /** Termcode */
            termCode: string;
            /** Verbatimterm */
            verbatimTerm: string | null;
            /**
             * Attribution
             * @enum {string}
             */
            attribution: "unrelated" | "unlikely" | "possible" | "probable" | "definite";
            /** Serious */
            serious: boolean;
            /**
             * Onsetdate
             * Format: date
             */
            onsetDate: string;
            /** Resolveddate */
            resolvedDate: string | null;
            /** Outcome */
            outcome: ("recovered" | "recoveredWithSequelae" | "recovering" | "notRecovered" | "fatal" | "unknown") | null;
            /** Actiontaken */
            actionTaken: ("doseNotChanged" | "doseReduced" | "doseIncreased" | "drugInterrupted" | "drugWithdrawn" | "notApplicable" | "unknown") | null;
            /** Expectedness */
            expectedness: ("expected" | "unexpected") | null;
            /** Presentatbaseline */
            presentAtBaseline: boolean;
            /** Seriouscriteria */
            seriousCriteria: ("death" | "lifeThreatening" | "hospitalization" | "disability" | "congenitalAnomaly" | "medicallyImportant")[];
            /** Awareat */
            awareAt: string | null;
            /** Reportedat */
            reportedAt: string | null;
            /** Attributionsetby */
            attributionSetBy: string;
        };
        /** ToxicityConfirmItem */
        ToxicityConfirmItem: {
            /** Id */
            id: string;
            /**
             * Table
             * @constant
             */
            table: "toxicities";
            /**
             * Action
             * @constant
             */
            action: "confirm";
            /** Recordid */
            recordId: string;
            /** Version */
            version: number;
            payload: components["schemas"]["EmptyPayload"];
            previousValues: components["schemas"]["ShownAttribution"];
            /** Reason */
            reason?: string | null;
            /**
             * Recordedat
             * Format: date-time
             */
            recordedAt: string;
            /**
             * Firstappliedat
             * @description From the item's first result, when it is sent again after a restore.
             */
            firstAppliedAt?: string | null;
        };
        /** ToxicityCreateItem */
        ToxicityCreateItem: {
            /** Id */
            id: string;
            /**
             * Table
             * @constant
             */
            table: "toxicities";
            /**
             * Action
             * @constant
             */
            action: "create";
            /** Recordid */
            recordId: string;
            /** Version */
            version: number;
            payload: components["schemas"]["ToxicityPayload"];
            /** Previousvalues */
            previousValues?: null;
            /** Reason */
            reason?: string | null;
            /**
             * Recordedat
             * Format: date-time
             */
            recordedAt: string;
            /**
             * Firstappliedat
             * @description From the item's first result, when it is sent again after a restore.
             */
            firstAppliedAt?: string | null;
        };
        /** ToxicityPayload */
        ToxicityPayload: {
            /** Patientid */
            patientId: string;
            /** Termcode */
            termCode: string;
            /** Verbatimterm */
            verbatimTerm: string | null;
            /**
             * Attribution
             * @enum {string}
             */
            attribution: "unrelated" | "unlikely" | "possible" | "probable" | "definite";
            /** Serious */
            serious: boolean;
            /**
             * Onsetdate
             * Format: date
             */
            onsetDate: string;
            /** Resolveddate */
            resolvedDate: string | null;
            /** Outcome */
            outcome: ("recovered" | "recoveredWithSequelae" | "recovering" | "notRecovered" | "fatal" | "unknown") | null;
            /** Actiontaken */
            actionTaken: ("doseNotChanged" | "doseReduced" | "doseIncreased" | "drugInterrupted" | "drugWithdrawn" | "notApplicable" | "unknown") | null;
            /** Expectedness */
            expectedness: ("expected" | "unexpected") | null;
            /** Presentatbaseline */
            presentAtBaseline: boolean;
            /** Seriouscriteria */
            seriousCriteria: ("death" | "lifeThreatening" | "hospitalization" | "disability" | "congenitalAnomaly" | "medicallyImportant")[];
            /** Awareat */
            awareAt: string | null;
            /** Reportedat */
            reportedAt: string | null;
        };
        /** ToxicityStrikeItem */
        ToxicityStrikeItem: {
            /** Id */
            id: string;
            /**
             * Table
             * @constant
             */
            table: "toxicities";
            /**
             * Action
             * @constant
             */
            action: "strike";
            /** Recordid */
            recordId: string;
            /** Version */
            version: number;
            payload: components["schemas"]["EmptyPayload"];
            /** Previousvalues */
            previousValues?: null;
            /** Reason */
            reason: string;
            /**
             * Recordedat
             * Format: date-time
             */
            recordedAt: string;
            /**
             * Firstappliedat
             * @description From the item's first result, when it is sent again after a restore.
             */
            firstAppliedAt?: string | null;
        };
        /** ToxicityUpdate */
        ToxicityUpdate: {
            /**
             * Attribution
             * @enum {string}
             */
            attribution?: "unrelated" | "unlikely" | "possible" | "probable" | "definite";
            /** Serious */
            serious?: boolean;
            /**
             * Onsetdate
             * Format: date
             */
            onsetDate?: string;
            /** Resolveddate */
            resolvedDate?: string | null;
            /** Outcome */
            outcome?: ("recovered" | "recoveredWithSequelae" | "recovering" | "notRecovered" | "fatal" | "unknown") | null;
            /** Actiontaken */
            actionTaken?: ("doseNotChanged" | "doseReduced" | "doseIncreased" | "drugInterrupted" | "drugWithdrawn" | "notApplicable" | "unknown") | null;
            /** Expectedness */
            expectedness?: ("expected" | "unexpected") | null;
            /** Presentatbaseline */
            presentAtBaseline?: boolean;
            /** Seriouscriteria */
            seriousCriteria?: ("death" | "lifeThreatening" | "hospitalization" | "disability" | "congenitalAnomaly" | "medicallyImportant")[];
            /** Awareat */
            awareAt?: string | null;
            /** Reportedat */
            reportedAt?: string | null;
        };
        /** ToxicityUpdateItem */
        ToxicityUpdateItem: {
            /** Id */
            id: string;
            /**
             * Table
             * @constant
             */
            table: "toxicities";
            /**
             * Action
             * @constant
             */
            action: "update";
            /** Recordid */
            recordId: string;
            /** Version */
            version: number;
            payload: components["schemas"]["ToxicityUpdate"];
            previousValues: components["schemas"]["ToxicityUpdate"];
            /** Reason */
            reason?: string | null;
            /**
             * Recordedat
             * Format: date-time
             */
            recordedAt: string;
            /**
             * Firstappliedat
             * @description From the item's first result, when it is sent again after a restore.
             */
            firstAppliedAt?: string | null;
        };
        /**
         * UnlockCodeKind
         * @enum {string}
         */
        UnlockCodeKind: "pairing" | "recovery";
        /** UnlockCodeReply */
        UnlockCodeReply: {
            /** Expiresat */
            expiresAt: string | null;
        };
        /** UnlockCodeRequest */
        UnlockCodeRequest: {
            /** Lookupid */
            lookupId: string;
            /** Wrappedkey */
            wrappedKey: string;
            kind: components["schemas"]["UnlockCodeKind"];
        };
        /** User */
        User: {
            /** Id */
            id: string;
            /** Email */
            email: string;
            /** Displayname */
            displayName: string;
            /** Siteid */
            siteId: string | null;
            role: components["schemas"]["Role"] | null;
        };
        /** WrappedSiteKey */
        WrappedSiteKey: {
            /** Lookupid */
            lookupId: string;
            /** Wrappedkey */
            wrappedKey: string;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    pullChanges: {
        parameters: {
            query?: {
                since?: number;
                historyId?: string | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PullPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    pushChanges: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PushRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PushReply"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    signUp: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignUpRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    signIn: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    refreshSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RefreshTokenRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    signOut: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RefreshTokenRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    requestPasswordReset: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ResetRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": unknown;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    confirmPasswordReset: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ResetConfirmation"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    changePassword: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordChange"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    updateProfile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProfileUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    createSite: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SiteRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    createStudy: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StudyRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Study"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    updateStudy: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                studyId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StudyRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Study"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    createUnlockCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UnlockCodeRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UnlockCodeReply"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    redeemUnlockCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RedemptionRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RedemptionReply"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    getTeam: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Team"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    updateMember: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                userId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MemberUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TeamMember"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    inviteMember: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InvitationRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Invitation"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    resendInvitation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                invitationId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Invitation"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    revokeInvitation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                invitationId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    joinSite: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["JoinRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    getRegistration: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RegistrationReply"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    saveRegistration: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RegistrationRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RegistrationReply"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    lookUpNpi: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                npi: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NpiMatch"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    listLinkRequests: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LinkRequestList"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    createLinkRequest: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["LinkRequestForm"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LinkRequest"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    listAuditEvents: {
        parameters: {
            query?: {
                recordId?: string | null;
                patientId?: string | null;
                before?: number | null;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuditPage"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    createSignatures: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignReply"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorReply"];
                };
            };
        };
    };
}
